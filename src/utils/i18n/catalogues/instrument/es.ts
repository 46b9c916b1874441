import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  picture: 'Imagen térmica',
  centre: 'Centro',
  min: 'Mín.',
  max: 'Máx.',
  avg: 'Media',
  deviation: 'Desv. típica',
  pixels: 'Píxeles',
  wholePicture: 'Toda la imagen',
  reference: 'Referencia',
  deltaMax: 'ΔT: máx. − máx. {{reference}}',
  deltaAvg: 'ΔT: media − media {{reference}}',
  unreliable: 'Poco fiable',
  waiting: 'Los valores volverán con la próxima imagen en directo.',
  locked: 'Las condiciones y las zonas están bloqueadas durante la grabación.',
  lockedShort: 'Grabando: condiciones y zonas bloqueadas',
  rotate: 'Girar',
  mirror: 'Reflejar',
  shapes: {
    spot: 'Punto',
    line: 'Línea',
    box: 'Cuadro',
  },
  toolHints: {
    spot: 'Toca la imagen para poner el punto',
    line: 'Arrastra en la imagen para trazar la línea',
    box: 'Arrastra en la imagen para trazar el cuadro',
  },
  nudge: {
    title: 'Mover un píxel',
    left: 'Un píxel a la izquierda',
    right: 'Un píxel a la derecha',
    up: 'Un píxel arriba',
    down: 'Un píxel abajo',
  },
  measure: {
    title: 'Medir',
    hint: 'Toca una zona para ver su nombre, emisividad y ΔT.',
  },
  region: {
    name: 'Nombre',
    delete: 'Eliminar {{id}}',
    reference: 'Referencia para ΔT',
    referenceHint: 'Las demás zonas se comparan con esta',
    ownEmissivity: 'Emisividad propia',
    followsPicture: 'Si no, usa la de la imagen: {{emissivity}}',
    profile: 'Perfil de temperatura',
    alongLine: 'Píxeles a lo largo de la línea',
    histogram: 'Histograma',
  },
  conditions: {
    title: 'Condiciones',
    summary: 'ε\u00a0{{emissivity}} · {{distance}} · refl.\u00a0{{reflected}}',
    emissivity: 'Emisividad',
    distance: 'Distancia',
    reflected: 'Temperatura reflejada',
    air: 'Temperatura del aire',
    humidity: 'Humedad relativa',
  },
  foil: {
    how: 'Para medirla, pon junto al objetivo papel de aluminio arrugado y alisado, y marca una zona sobre él.',
    use: 'Aluminio en {{region}}',
    failed:
      '{{id}} no da lectura ahora. Comprueba que la imagen está en directo y el aluminio dentro del rango.',
  },
  find: {
    title: 'Hallar emisividad',
    needsRegion:
      'Traza primero un cuadro en la superficie. Su temperatura real la dará un termómetro de contacto o un segundo cuadro sobre un trozo de cinta aislante.',
    addBox: 'Trazar un cuadro',
    confirm: 'Esta temperatura reflejada es correcta',
    whyConfirm: 'El resultado depende de ella',
    surface: 'Zona sobre la superficie descubierta',
    source: 'Su temperatura real viene de',
    thermometer: 'Termómetro de contacto',
    tape: 'Cinta en {{region}}',
    contact: 'Lectura del termómetro',
    orTape: '¿Sin termómetro? Pega cinta aislante y añade una segunda zona sobre ella.',
    next: {
      reflected: 'Paso 1 de 3: mide o confirma la temperatura reflejada.',
      surface: 'Paso 2 de 3: elige la zona sobre la superficie descubierta.',
      trueTemperature: 'Paso 3 de 3: indica la temperatura real de la superficie.',
    },
    refusals: {
      outOfRange: 'Parte de una zona está fuera de rango. Muévela o redúcela.',
      lowContrast:
        'La superficie está demasiado cerca de la temperatura reflejada. Debe estar al menos {{contrast}} más caliente o más fría.',
      tooLow:
        'El resultado es menor que {{min}}. Revisa ambas temperaturas; si son correctas, la superficie es un espejo: mide sobre cinta.',
      tooHigh:
        'El resultado supera {{max}}, lo cual es imposible. Revisa la temperatura real y la reflejada.',
    },
    applyTo: 'Aplicar a {{id}}',
    applyToPicture: 'Aplicar a la imagen',
  },
  trust: {
    title: 'Incertidumbre estimada',
    of: {
      centre: 'Lectura central',
      min: 'Punto más frío',
      max: 'Punto más caliente',
    },
    causes: {
      camera: 'Cámara',
      emissivity: 'Emisividad',
      reflection: 'Reflejo',
    },
    advice: {
      camera:
        'La mayor causa es la cámara, para la que se supone ±{{accuracy}} o 2\u00a0%. Déjala calentarse unos minutos y compara piezas iguales en una misma imagen (ΔT): así se anula casi todo ese error.',
      emissivity: 'La mayor causa es la emisividad. Pega cinta aislante en la superficie y mide la cinta.',
      reflection:
        'La mayor causa es el reflejo. Mide la temperatura reflejada con papel de aluminio y protege la superficie de objetos calientes o fríos cercanos.',
    },
    unreliable:
      'Por debajo de ε\u00a0{{limit}} la lectura es poco fiable, porque la superficie refleja sobre todo su entorno. Mide mejor sobre cinta aislante.',
  },
  outOfRange: {
    below: 'Más frío de lo que la cámara puede medir. Su rango va de {{min}} a {{max}}.',
    above: 'Más caliente de lo que la cámara puede medir. Su rango va de {{min}} a {{max}}.',
    reflection:
      'Con estas condiciones, solo el reflejo superaría lo que ve la cámara. Revisa la emisividad y la temperatura reflejada.',
    model:
      'La temperatura corregida queda fuera de {{min}} a {{max}}. Revisa la emisividad y la temperatura reflejada.',
    share: 'El {{share}} de la imagen está fuera de rango.',
  },
  palette: {
    title: 'Paleta',
    names: {
      iron: 'Hierro',
      rainbow: 'Arcoíris',
      whiteHot: 'Blanco caliente',
      blackHot: 'Negro caliente',
      lava: 'Lava',
      arctic: 'Ártico',
    },
  },
  span: {
    lock: 'Fijar la escala',
    automatic: 'Automática: los colores siguen la imagen',
    manual: 'Manual: cada temperatura conserva su color',
    minC: 'Mínimo de la escala',
    maxC: 'Máximo de la escala',
  },
  textSize: {
    tool: 'Texto',
    title: 'Tamaño del texto',
    label: 'Rótulos sobre la imagen',
  },
};
