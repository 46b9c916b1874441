import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Guía',
  next: 'Siguiente: {{page}}',
  pages: {
    connecting: {
      title: 'Conexión',
      summary: 'Conectar, calentar y qué probar si no pasa nada',
    },
    measuring: {
      title: 'Medición',
      summary: 'Marcas, zonas, ΔT y hasta dónde fiarse de una cifra',
    },
    emissivity: {
      title: 'Emisividad',
      summary: 'Metal brillante, vidrio y cómo ayudan la cinta y el papel de aluminio',
    },
    reports: {
      title: 'Hacer un informe',
      summary: 'De las fotos en obra al PDF para el cliente',
    },
  },
  topics: {
    plug: {
      heading: 'Conecta y da permiso',
      points: [
        'Introduce la cámara hasta el fondo en el puerto USB-C, con la lente hacia el lado opuesto a ti.',
        'Acepta lo que pida Android. Casi todas las cámaras térmicas necesitan el permiso de Cámara, además del acceso USB.',
        'La «$t(live.title)» se abre sola. Si la imagen sale al revés, usa «$t(instrument.rotate)» o «$t(instrument.mirror)» en «$t(picture.title)».',
      ],
    },
    warmUp: {
      heading: 'Deja que se caliente',
      body: 'Una cámara fría tarda unos diez segundos en dar cifras. Espera unos minutos antes de una medida importante, y más si viene de una furgoneta fría. De vez en cuando hace clic y la imagen se detiene un instante: se está calibrando.',
    },
    trouble: {
      heading: 'Si no pasa nada',
      points: [
        'Quita la funda. Una funda gruesa impide que el conector entre del todo.',
        'Busca «OTG» en los ajustes del teléfono y actívalo. Algunos teléfonos lo vuelven a desactivar solos.',
        'Cierra otras apps de cámara, desconecta la cámara, espera cinco segundos y vuelve a conectarla.',
        'Si denegaste un permiso, toca «$t(common.retry)». Si Android ya no pregunta, toca «$t(live.connect.appSettings)» y concede allí el de Cámara.',
      ],
    },
    cameras: {
      heading: 'Qué cámaras',
      body: 'Kelvmark está hecha para la InfiRay P2 Pro, la Topdon TC001 y las Thermal Master P1, P2 y P3. Algunas cámaras más nuevas con esos nombres funcionan de otro modo y aparecen como «$t(live.connect.unsupported)».',
      warning: 'No apuntes nunca la cámara al sol, ni desconectada. Puede dañar el sensor.',
    },
    markers: {
      heading: 'Lee la imagen',
      points: [
        '«$t(instrument.max)»: el triángulo hacia arriba sigue el punto más caliente.',
        '«$t(instrument.centre)»: la cruz da la cifra grande.',
        '«$t(instrument.min)»: el triángulo hacia abajo sigue el punto más frío.',
        'La barra indica qué significan los colores. Se ajustan a cada escena, así que claro no siempre es caliente. Para comparar escenas, activa «$t(instrument.span.lock)» en «$t(instrument.palette.title)».',
      ],
    },
    aim: {
      heading: 'De cerca y de frente',
      body: 'Un objetivo pequeño y lejano se mezcla con el fondo, y un cable caliente marca de menos. Acércate cuanto sea seguro, hasta que el objetivo sea más ancho que la cruz. Ponte casi de frente a la superficie, apartándote lo justo para no ver tu reflejo.',
    },
    conditions: {
      heading: 'Ajusta las condiciones',
      body: 'Todas las cifras dependen del botón ε que hay bajo la imagen. Lo que más influye es «$t(instrument.conditions.emissivity)» y después «$t(instrument.conditions.reflected)». A pocos metros, la distancia, la temperatura del aire y la humedad cambian poco. Revísalas en cada trabajo: al reiniciar la app vuelven a los valores predeterminados.',
    },
    compare: {
      heading: 'Compara piezas iguales',
      body: 'La diferencia entre dos piezas iguales con la misma carga dice más que cada temperatura por separado.',
      points: [
        'Toca «$t(instrument.measure.title)», elige «$t(instrument.shapes.spot)», «$t(instrument.shapes.line)» o «$t(instrument.shapes.box)» y toca o arrastra sobre la imagen. A pulso, lo más fácil es el cuadro, que encuentra solo su punto más caliente.',
        'Pon una zona sobre la pieza sospechosa y otra sobre una en buen estado.',
        'En «$t(instrument.measure.title)», toca la zona de la pieza buena y activa «$t(instrument.region.reference)». Las demás muestran cuánto difieren de ella.',
      ],
    },
    timing: {
      heading: 'Elige el momento',
      body: 'Un fallo solo se ve mientras fluye calor. Revisa el cableado con carga, y el suelo radiante mientras se calienta. Revisa un edificio cuando dentro haya al menos {{buildingContrast}} más que fuera, sin sol ni lluvia en los muros. Una mancha fría puede ser humedad o falta de aislamiento: confírmalo con un medidor de humedad.',
    },
    trust: {
      heading: 'Hasta dónde fiarse',
      body: 'Las lecturas muestran décimas de grado, pero esa no es su exactitud. Kelvmark supone para la cámara ±{{accuracy}} o el {{accuracyShare}}, lo que sea mayor. El ± junto a una lectura es una estimación que añade la duda sobre la emisividad y el reflejo. Toca la lectura para ver la causa principal y qué hacer.',
    },
    range: {
      heading: 'Cuando no hay cifra',
      body: 'Kelvmark lee estas cámaras de {{rangeMin}} a {{rangeMax}}. Lo que la cámara ve más caliente o más frío sale rayado y marca «$t(common.outOfRange)», igual que la media de cualquier zona que lo toque. Una emisividad demasiado baja puede causar lo mismo.',
    },
    surfaces: {
      heading: '¿Calor propio o reflejo?',
      body: 'La cámara ve el calor propio de una superficie mezclado con el reflejo del entorno. Con la emisividad, ε, Kelvmark los separa.',
      points: [
        'La pintura, el yeso, el ladrillo, la madera y el plástico muestran sobre todo su calor. Una ε de {{dullEmissivity}} se acerca; para afinar, toca el botón ε y luego «$t(materials.title)».',
        'El metal desnudo muestra sobre todo el entorno. Por debajo de ε\u00a0{{reliableEmissivity}}, la lectura se marca como «$t(instrument.unreliable)».',
      ],
    },
    metal: {
      heading: 'El metal brillante es un espejo',
      body: 'En una sala a {{room}}, un tubo de cobre pulido a {{pipeTrue}} marca {{pipeShown}} si dejas ε en {{dullEmissivity}}. Solo la cinta que lleva pegada dice la verdad. Una ε muy baja no lo arregla, porque amplifica cada reflejo. Mide sobre cinta, pintura o el aislamiento del cable. Un punto caliente que se mueve contigo es un reflejo.',
      warning: 'Un metal que parece frío en la imagen puede quemarte.',
    },
    tape: {
      heading: 'Mide sobre cinta',
      points: [
        'Pega cinta aislante de vinilo bien lisa y espera unos minutos a que tome la temperatura de la superficie.',
        'Traza un cuadro que quede bien dentro de la cinta.',
        'En «$t(instrument.measure.title)», toca ese cuadro, activa «$t(instrument.region.ownEmissivity)» y pon {{tapeEmissivity}}.',
      ],
      warning:
        'Pon cinta solo en piezas desconectadas, con ausencia de tensión verificada y que no quemen. No superes la temperatura admisible de la cinta.',
    },
    foil: {
      heading: 'Mide el reflejo con aluminio',
      body: 'En una sala normal, la temperatura reflejada es más o menos la del ambiente. Junto a una caldera, en un armario caliente o bajo un cielo despejado, mídela.',
      points: [
        'Arruga papel de aluminio, alísalo un poco y colócalo justo delante del objetivo, paralelo a él.',
        'Traza un cuadro sobre el aluminio, lejos de los bordes y de tus dedos.',
        'Toca el botón ε y luego el de ese cuadro, por ejemplo «$t(instrument.foil.use, {"region": "B1"})». Retira el aluminio.',
      ],
      warning:
        'El aluminio conduce. No lo metas nunca en un armario con tensión ni lo acerques a partes con tensión.',
    },
    find: {
      heading: 'Halla una ε desconocida',
      body: 'La superficie debe estar al menos {{leastContrast}} por encima o por debajo de la temperatura reflejada.',
      points: [
        'Traza un cuadro sobre la superficie descubierta y otro sobre cinta, al lado. Un termómetro de contacto puede sustituir a la cinta.',
        'Toca el botón ε, luego «$t(instrument.find.title)», y sigue los tres pasos.',
        'Aplica el resultado a esa zona o a toda la imagen.',
      ],
    },
    glass: {
      heading: 'El vidrio no deja ver',
      points: [
        'La cámara mide el propio cristal. Usa ε\u00a0{{glassEmissivity}} para vidrio sin capa, o mide sobre cinta.',
        'El cristal también te refleja a ti, las lámparas y el cielo. Apártate hasta que desaparezca tu silueta.',
        'No se puede medir nada de lo que hay detrás. Lo mismo pasa con las tapas de plástico transparente.',
      ],
    },
    capture: {
      heading: 'Reúne las pruebas',
      body: 'Una foto guarda la temperatura de cada píxel. Ábrela desde el «$t(album.title)» para cambiar después la emisividad, las zonas o los colores, y para añadir una nota. El encuadre ya no se puede corregir, así que haz una vista general y un primer plano de cada fallo.',
    },
    build: {
      heading: 'Prepara el informe',
      body: 'El PDF tiene una página de resumen y otra por cada captura, con su imagen, condiciones y temperaturas.',
      points: [
        'Abre «$t(reports.title)» y toca «$t(reports.newReport)». Escribe el título, el cliente y el lugar.',
        'Toca «$t(reports.builder.add)». En cada comentario, indica dónde está, qué carga o tiempo había y qué hay que hacer.',
        'Toca «$t(reports.builder.save)» y lee el PDF antes de enviarlo.',
      ],
    },
    send: {
      heading: 'Envía un archivo o un enlace',
      body: 'Nada sale del teléfono hasta que eliges una de estas opciones.',
      points: [
        '«$t(reports.actions.share)» pasa el PDF a otra app, como el correo o la mensajería.',
        '«$t(reports.actions.upload)» lo guarda en el servidor de informes. Cualquiera con el enlace puede abrirlo durante 7\u00a0días; después, «$t(reports.actions.copyLink)» crea uno nuevo. Al eliminar el informe, se borra también del servidor.',
      ],
    },
  },
};
