import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Vista en directo',
  open: 'Abrir la vista en directo',
  shutter: 'Hacer foto',
  menu: 'Menú',
  camera: 'Cámara',
  stream: {
    starting: 'Iniciando la imagen…',
    warmingUp: 'Calentando…',
    warmingUpHint: 'Los valores aparecerán cuando la cámara se estabilice, en unos diez segundos.',
    calibrating: 'Calibrando…',
    noData: 'Sin datos de temperatura',
    noDataHint:
      'La cámara envía imágenes sin temperaturas. Si reintentar no ayuda, desconéctala y vuelve a conectarla.',
    silent: 'No llega imagen de la cámara',
    silentHint: 'Está conectada, pero no envía nada. Encaja bien el conector y cierra otras apps de cámara.',
  },
  connect: {
    detached: 'Ningún dispositivo',
    detachedHint: 'Conecta tu cámara térmica al puerto USB-C del teléfono.',
    requestingPermission: 'Solicitando permiso',
    requestingPermissionHint: 'Permite que Kelvmark use la cámara cuando Android lo pregunte.',
    connecting: 'Conectando…',
    connectingHint: 'Mantén la cámara conectada.',
    connected: 'Conectada',
    denied: 'Permiso denegado',
    deniedHint: {
      usb: 'Toca Reintentar y acepta cuando Android pregunte por el dispositivo USB. Si no pregunta, activa el acceso a la cámara en los ajustes rápidos.',
      camera:
        'Android solo abre una cámara USB con el permiso de Cámara. Toca Reintentar o concédelo en los ajustes de la app.',
    },
    appSettings: 'Ajustes de la app',
    unsupported: 'Dispositivo no compatible',
    failed: 'Error de conexión',
    copyDiagnostics: 'Copiar diagnóstico',
    diagnosticsCopied: 'Diagnóstico copiado',
  },
  device: {
    model: 'Modelo',
    serial: 'Número de serie',
    firmware: 'Firmware',
    sensor: 'Sensor',
    range: 'Rango',
    rangeValue: 'de {{min}} a {{max}}',
    notGiven: 'Sin datos',
    check: 'Control',
    verified: 'Ajustes de cámara verificados',
    unverified: 'Ajustes de cámara sin verificar',
  },
};
