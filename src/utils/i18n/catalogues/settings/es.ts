import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Ajustes',
  language: 'Idioma',
  system: 'Idioma del sistema',
  unit: 'Unidad',
  defaultPalette: 'Paleta predeterminada',
  defaultEmissivity: 'Emisividad predeterminada',
  deleteAfterUpload: 'Eliminar la copia local tras subirla',
  deleteAfterUploadHint: 'Solo borra el PDF. El informe y sus capturas se conservan.',
  privacyTitle: 'Qué sale del teléfono',
  privacy:
    'Solo lo que compartes o subes. Al subir un informe se envían su PDF y la clave aleatoria de esta instalación al servidor de informes, donde el PDF queda hasta que eliminas el informe. No hay cuentas ni analíticas.',
  noBackup: 'Las capturas no tienen copia de seguridad. Al desinstalar Kelvmark se borran.',
  version: 'Kelvmark, versión {{version}}',
};
