import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  picture: 'Wärmebild',
  centre: 'Mitte',
  min: 'Min.',
  max: 'Max.',
  avg: 'Mittel',
  deviation: 'Standardabw.',
  pixels: 'Pixel',
  wholePicture: 'Ganzes Bild',
  reference: 'Referenz',
  deltaMax: 'ΔT: Max. − Max. {{reference}}',
  deltaAvg: 'ΔT: Mittel − Mittel {{reference}}',
  unreliable: 'Unzuverlässig',
  waiting: 'Die Werte kommen mit dem nächsten Livebild zurück.',
  locked: 'Bedingungen und Bereiche sind während der Aufnahme gesperrt.',
  lockedShort: 'Aufnahme: Bedingungen und Bereiche gesperrt',
  rotate: 'Drehen',
  mirror: 'Spiegeln',
  shapes: {
    spot: 'Punkt',
    line: 'Linie',
    box: 'Feld',
  },
  toolHints: {
    spot: 'Punkt im Bild antippen',
    line: 'Linie im Bild ziehen',
    box: 'Feld im Bild aufziehen',
  },
  nudge: {
    title: 'Pixelweise verschieben',
    left: 'Ein Pixel nach links',
    right: 'Ein Pixel nach rechts',
    up: 'Ein Pixel nach oben',
    down: 'Ein Pixel nach unten',
  },
  measure: {
    title: 'Messen',
    hint: 'Bereich antippen für Name, Emissionsgrad und ΔT.',
  },
  region: {
    name: 'Name',
    delete: '{{id}} löschen',
    reference: 'Referenz für ΔT',
    referenceHint: 'Die anderen Bereiche werden mit diesem verglichen',
    ownEmissivity: 'Eigener Emissionsgrad',
    followsPicture: 'Sonst gilt der des Bildes: {{emissivity}}',
    profile: 'Temperaturprofil',
    alongLine: 'Pixel entlang der Linie',
    histogram: 'Histogramm',
  },
  conditions: {
    title: 'Bedingungen',
    summary: 'ε\u00a0{{emissivity}} · {{distance}} · refl.\u00a0{{reflected}}',
    emissivity: 'Emissionsgrad',
    distance: 'Abstand',
    reflected: 'Reflektierte Temperatur',
    air: 'Lufttemperatur',
    humidity: 'Relative Luftfeuchte',
  },
  foil: {
    how: 'Zum Messen zerknüllte, wieder geglättete Alufolie ans Ziel halten und einen Bereich daraufsetzen.',
    use: 'Folie in {{region}}',
    failed:
      '{{id}} liefert gerade keinen Wert. Prüfen Sie, ob das Bild live und die Folie im Messbereich ist.',
  },
  find: {
    title: 'ε bestimmen',
    needsRegion:
      'Ziehen Sie zuerst ein Feld auf der Oberfläche auf. Ihre wahre Temperatur liefert ein Kontaktthermometer oder ein zweites Feld auf einem Stück Isolierband.',
    addBox: 'Feld aufziehen',
    confirm: 'Diese reflektierte Temperatur stimmt',
    whyConfirm: 'Das Ergebnis hängt davon ab',
    surface: 'Bereich auf der blanken Oberfläche',
    source: 'Die wahre Temperatur liefert',
    thermometer: 'Kontaktthermometer',
    tape: 'Band in {{region}}',
    contact: 'Anzeige des Thermometers',
    orTape: 'Kein Thermometer? Kleben Sie Isolierband auf und setzen Sie einen zweiten Bereich darauf.',
    next: {
      reflected: 'Schritt 1 von 3: reflektierte Temperatur messen oder bestätigen.',
      surface: 'Schritt 2 von 3: Bereich auf der blanken Oberfläche wählen.',
      trueTemperature: 'Schritt 3 von 3: wahre Temperatur der Oberfläche angeben.',
    },
    refusals: {
      outOfRange:
        'Ein Teil eines Bereichs liegt außerhalb des Messbereichs. Verschieben oder verkleinern Sie ihn.',
      lowContrast:
        'Die Oberfläche liegt zu nah an der reflektierten Temperatur. Sie muss mindestens {{contrast}} wärmer oder kälter sein.',
      tooLow:
        'Das Ergebnis liegt unter {{min}}. Prüfen Sie beide Temperaturen; stimmen sie, spiegelt die Oberfläche: Messen Sie auf Isolierband.',
      tooHigh:
        'Das Ergebnis liegt über {{max}}, was unmöglich ist. Prüfen Sie die wahre und die reflektierte Temperatur.',
    },
    applyTo: 'Für {{id}}',
    applyToPicture: 'Für das Bild',
  },
  trust: {
    title: 'Geschätzte Unsicherheit',
    of: {
      centre: 'Wert in der Mitte',
      min: 'Kältester Punkt',
      max: 'Heißester Punkt',
    },
    causes: {
      camera: 'Kamera',
      emissivity: 'Emissionsgrad',
      reflection: 'Reflexion',
    },
    advice: {
      camera:
        'Die größte Ursache ist die Kamera, angenommen mit ±{{accuracy}} oder 2\u00a0%. Lassen Sie sie einige Minuten warm werden und vergleichen Sie gleichartige Teile in einem Bild (ΔT); dabei hebt sich dieser Fehler weitgehend auf.',
      emissivity:
        'Die größte Ursache ist der Emissionsgrad. Kleben Sie Isolierband auf die Oberfläche und messen Sie das Band.',
      reflection:
        'Die größte Ursache ist die Reflexion. Messen Sie die reflektierte Temperatur mit Alufolie und schirmen Sie heiße oder kalte Dinge in der Nähe ab.',
    },
    unreliable:
      'Unter ε\u00a0{{limit}} ist ein Wert unzuverlässig, weil die Oberfläche vor allem ihre Umgebung spiegelt. Messen Sie besser auf Isolierband.',
  },
  outOfRange: {
    below: 'Kälter, als die Kamera messen kann. Ihr Messbereich reicht von {{min}} bis {{max}}.',
    above: 'Heißer, als die Kamera messen kann. Ihr Messbereich reicht von {{min}} bis {{max}}.',
    reflection:
      'Unter diesen Bedingungen wäre schon die Reflexion stärker als das, was die Kamera sieht. Prüfen Sie Emissionsgrad und reflektierte Temperatur.',
    model:
      'Die korrigierte Temperatur liegt außerhalb von {{min}} bis {{max}}. Prüfen Sie Emissionsgrad und reflektierte Temperatur.',
    share: '{{share}} des Bildes liegen außerhalb des Messbereichs.',
  },
  palette: {
    title: 'Palette',
    names: {
      iron: 'Eisen',
      rainbow: 'Regenbogen',
      whiteHot: 'Weiß heiß',
      blackHot: 'Schwarz heiß',
      lava: 'Lava',
      arctic: 'Arktis',
    },
  },
  span: {
    lock: 'Skala festhalten',
    automatic: 'Automatisch: Die Farben folgen dem Bild',
    manual: 'Manuell: Jede Temperatur behält ihre Farbe',
    minC: 'Skalenanfang',
    maxC: 'Skalenende',
  },
  textSize: {
    tool: 'Schrift',
    title: 'Schriftgröße',
    label: 'Beschriftung im Bild',
  },
};
