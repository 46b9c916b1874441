import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  picture: 'Obraz termiczny',
  centre: 'Środek',
  min: 'Min.',
  max: 'Maks.',
  avg: 'Śr.',
  deviation: 'Odch. stand.',
  pixels: 'Piksele',
  wholePicture: 'Cały obraz',
  reference: 'Odniesienie',
  deltaMax: 'ΔT: maks. − maks. {{reference}}',
  deltaAvg: 'ΔT: śr. − śr. {{reference}}',
  unreliable: 'Niepewny',
  waiting: 'Liczby wrócą wraz z obrazem na żywo.',
  locked: 'Podczas nagrywania warunki i obszary są zablokowane.',
  lockedShort: 'Nagrywanie: warunki i obszary zablokowane',
  rotate: 'Obróć',
  mirror: 'Odbij',
  shapes: {
    spot: 'Punkt',
    line: 'Linia',
    box: 'Ramka',
  },
  toolHints: {
    spot: 'Dotknij obrazu, aby dodać punkt',
    line: 'Przeciągnij po obrazie, aby narysować linię',
    box: 'Przeciągnij po obrazie, aby narysować ramkę',
  },
  nudge: {
    title: 'Przesuń o piksel',
    left: 'Piksel w lewo',
    right: 'Piksel w prawo',
    up: 'Piksel w górę',
    down: 'Piksel w dół',
  },
  measure: {
    title: 'Pomiar',
    hint: 'Dotknij obszaru, aby ustawić nazwę, emisyjność i ΔT.',
  },
  region: {
    name: 'Nazwa',
    delete: 'Usuń {{id}}',
    reference: 'Odniesienie dla ΔT',
    referenceHint: 'Pozostałe obszary są porównywane z tym',
    ownEmissivity: 'Własna emisyjność',
    followsPicture: 'Po wyłączeniu jak dla obrazu: {{emissivity}}',
    profile: 'Profil temperatury',
    alongLine: 'Piksele wzdłuż linii',
    histogram: 'Histogram',
  },
  conditions: {
    title: 'Warunki',
    summary: 'ε\u00a0{{emissivity}} · {{distance}} · odb.\u00a0{{reflected}}',
    emissivity: 'Emisyjność',
    distance: 'Odległość',
    reflected: 'Temperatura odbita',
    air: 'Temperatura powietrza',
    humidity: 'Wilgotność względna',
  },
  foil: {
    how: 'Aby ją zmierzyć, przyłóż do celu zmiętą i rozprostowaną folię aluminiową i zaznacz na niej obszar.',
    use: 'Folia w {{region}}',
    failed: '{{id}} nie daje teraz odczytu. Sprawdź, czy obraz jest na żywo, a folia w zakresie.',
  },
  find: {
    title: 'Wyznacz emisyjność',
    needsRegion:
      'Najpierw narysuj ramkę na powierzchni. Jej rzeczywistą temperaturę poda termometr stykowy albo druga ramka na kawałku taśmy izolacyjnej.',
    addBox: 'Narysuj ramkę',
    confirm: 'Ta temperatura odbita jest poprawna',
    whyConfirm: 'Zależy od niej wynik',
    surface: 'Obszar na odkrytej powierzchni',
    source: 'Źródło rzeczywistej temperatury',
    thermometer: 'Termometr stykowy',
    tape: 'Taśma w {{region}}',
    contact: 'Wskazanie termometru',
    orTape: 'Nie masz termometru? Naklej taśmę izolacyjną i dodaj na niej drugi obszar.',
    next: {
      reflected: 'Krok 1 z 3: zmierz lub potwierdź temperaturę odbitą.',
      surface: 'Krok 2 z 3: wybierz obszar na odkrytej powierzchni.',
      trueTemperature: 'Krok 3 z 3: podaj rzeczywistą temperaturę powierzchni.',
    },
    refusals: {
      outOfRange: 'Część obszaru jest poza zakresem. Przesuń go lub zmniejsz.',
      lowContrast:
        'Powierzchnia ma temperaturę zbyt bliską odbitej. Musi być cieplejsza lub zimniejsza o co najmniej {{contrast}}.',
      tooLow:
        'Wynik jest mniejszy niż {{min}}. Sprawdź obie temperatury; jeśli są poprawne, powierzchnia działa jak lustro, więc mierz na taśmie.',
      tooHigh: 'Wynik przekracza {{max}}, co jest niemożliwe. Sprawdź temperaturę rzeczywistą i odbitą.',
    },
    applyTo: 'Ustaw dla {{id}}',
    applyToPicture: 'Ustaw dla obrazu',
  },
  trust: {
    title: 'Szacowana niepewność',
    of: {
      centre: 'Odczyt w środku',
      min: 'Najzimniejszy punkt',
      max: 'Najcieplejszy punkt',
    },
    causes: {
      camera: 'Kamera',
      emissivity: 'Emisyjność',
      reflection: 'Odbicie',
    },
    advice: {
      camera:
        'Największy udział ma kamera, dla której przyjmujemy ±{{accuracy}} lub 2\u00a0%. Daj jej kilka minut na rozgrzanie i porównuj podobne elementy na jednym obrazie (ΔT): wtedy większość tego błędu się znosi.',
      emissivity: 'Największy udział ma emisyjność. Naklej na powierzchnię taśmę izolacyjną i zmierz taśmę.',
      reflection:
        'Największy udział ma odbicie. Zmierz temperaturę odbitą na folii i osłoń powierzchnię przed gorącymi lub zimnymi obiektami w pobliżu.',
    },
    unreliable:
      'Poniżej ε\u00a0{{limit}} odczyt jest niepewny, bo powierzchnia głównie odbija otoczenie. Lepiej mierzyć na taśmie izolacyjnej.',
  },
  outOfRange: {
    below: 'Zimniej, niż kamera potrafi zmierzyć. Jej zakres to od {{min}} do {{max}}.',
    above: 'Goręcej, niż kamera potrafi zmierzyć. Jej zakres to od {{min}} do {{max}}.',
    reflection:
      'Przy tych warunkach samo odbicie byłoby silniejsze niż to, co widzi kamera. Sprawdź emisyjność i temperaturę odbitą.',
    model:
      'Temperatura po korekcie wykracza poza zakres od {{min}} do {{max}}. Sprawdź emisyjność i temperaturę odbitą.',
    share: '{{share}} obrazu jest poza zakresem.',
  },
  palette: {
    title: 'Paleta',
    names: {
      iron: 'Żelazo',
      rainbow: 'Tęcza',
      whiteHot: 'Ciepłe białe',
      blackHot: 'Ciepłe czarne',
      lava: 'Lawa',
      arctic: 'Arktyka',
    },
  },
  span: {
    lock: 'Zablokuj skalę',
    automatic: 'Automatyczna: kolory dopasowują się do obrazu',
    manual: 'Ręczna: każda temperatura ma stały kolor',
    minC: 'Dół skali',
    maxC: 'Góra skali',
  },
  textSize: {
    tool: 'Tekst',
    title: 'Rozmiar tekstu',
    label: 'Napisy na obrazie',
  },
};
