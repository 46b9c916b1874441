import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Imagen',
  superResolution: {
    title: 'Superresolución',
    off: 'No',
    x2: '2×',
    x4: '4×',
    tooSlow: 'El modo 4× está desactivado durante esta grabación: hay menos de {{fps}}\u00a0fotogramas/s.',
  },
  effect: {
    title: 'Efecto',
    thermal: 'Térmica',
    fusion: 'Fusión',
    pip: 'Imagen en imagen',
  },
  alignment: {
    title: 'Alineación',
    automatic: 'Alinear',
    byHand: 'A mano',
    idle: 'Vuelve a alinear las imágenes si cambia la distancia.',
    busy: 'Alineando las imágenes…',
    aligned: 'Las imágenes están alineadas.',
    unsure:
      'No hay una coincidencia segura y nada ha cambiado. Hacen falta bordes claros en ambas imágenes. Puedes alinearlas a mano.',
    move: 'Mueve la imagen visible sobre la térmica',
    smaller: 'Reducir',
    larger: 'Ampliar',
    reset: 'Restablecer',
  },
};
