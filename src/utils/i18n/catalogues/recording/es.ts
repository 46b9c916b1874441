import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'video/encode-failed':
      'No se ha podido crear el MP4. La grabación está a salvo: Analizar la reproduce desde los datos originales.',
    'video/play-failed':
      'No se ha podido reproducir el MP4. Analizar reproduce la grabación desde los datos originales.',
    'recording/not-live': 'No se graba: la imagen no está en directo. Prueba en un momento.',
    'recording/no-space': 'No se graba: quedan menos de 200\u00a0MB. Libera espacio primero.',
  },
  record: 'Grabar',
  stop: 'Parar',
  confirmStop: {
    title: '¿Parar la grabación?',
    message: 'Abrir otra aplicación la termina. Lo grabado se guarda antes.',
  },
  curve: 'Curva',
  analysis: 'Análisis',
  startLog: 'Registrar',
  spaceLeft: 'Espacio para {{minutes}}\u00a0min',
  saved: {
    video: 'Vídeo guardado ({{duration}}).',
    log: 'Registro guardado ({{duration}}).',
  },
  stopped: {
    videoLimit: 'Un vídeo termina a los 30 minutos.',
    logLimit: 'Un registro termina a las 3 horas.',
    lowSpace: 'Quedan menos de 200\u00a0MB.',
    writeError: 'El almacenamiento no admitió más datos.',
    unplugged: 'La cámara se ha desconectado.',
    background: 'Kelvmark ha pasado a segundo plano.',
  },
  recoverLater: 'Los fotogramas completos se recuperarán en el próximo inicio.',
  recordings: 'Vídeos y registros',
  noRecordings: 'Aún no hay. Un registro guarda una imagen por segundo, hasta 3 horas.',
  older: 'Los anteriores están en el Álbum',
  temperature: 'Temperatura',
  time_one: 'Tiempo · {{count}} muestra',
  time_other: 'Tiempo · {{count}} muestras',
  play: 'Reproducir',
  pause: 'Pausar',
  position: 'Posición',
  secondBack: 'Un segundo atrás',
  secondOn: 'Un segundo adelante',
  gap: 'Sin lectura',
  saveFrame: 'Guardar como foto',
  making: 'Creando el vídeo…',
  makingHint: 'Solo se hace una vez. Analizar no requiere espera.',
};
