import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'camera/unsupported':
      'Kelvmark no puede leer temperaturas del dispositivo USB {{detail}}. Conecta una InfiRay P2 Pro, una Topdon TC001 o una Thermal Master P1, P2 o P3. Algunas cámaras más recientes que se venden con estos nombres funcionan de otra forma.',
    'camera/start-failed':
      'La cámara no ha arrancado. Cierra otras aplicaciones de cámara, desconéctala y vuelve a conectarla.',
    'camera/stream-stopped':
      'La cámara ha dejado de enviar imágenes. Comprueba que está bien insertada y que la funda del teléfono no estorba, y vuelve a intentarlo.',
    'camera/settings-stuck':
      'La cámara conserva ajustes de otra aplicación que falsearían las temperaturas. Para borrarlos, desconéctala, espera cinco segundos y vuelve a conectarla.',
  },
};
