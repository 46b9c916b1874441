import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Poradnik',
  next: 'Dalej: {{page}}',
  pages: {
    connecting: {
      title: 'Podłączanie',
      summary: 'Pierwsze kroki, rozgrzewanie i co zrobić, gdy nic się nie dzieje',
    },
    measuring: {
      title: 'Pomiary',
      summary: 'Znaczniki, obszary, ΔT i na ile ufać wynikowi',
    },
    emissivity: {
      title: 'Emisyjność',
      summary: 'Błyszczący metal, szkło oraz do czego służą taśma i folia',
    },
    reports: {
      title: 'Tworzenie raportu',
      summary: 'Od zdjęć na obiekcie do PDF-a dla klienta',
    },
  },
  topics: {
    plug: {
      heading: 'Podłącz i zezwól',
      points: [
        'Wsuń kamerę do końca w port USB-C telefonu, obiektywem od siebie.',
        'Zezwól na to, o co pyta Android. Większość kamer wymaga uprawnienia Aparat oraz dostępu do USB.',
        '„$t(live.title)” otworzy się sam. Jeśli obraz jest odwrócony, dotknij „$t(picture.title)”, a potem „$t(instrument.rotate)” lub „$t(instrument.mirror)”.',
      ],
    },
    warmUp: {
      heading: 'Daj jej się rozgrzać',
      body: 'Zimna kamera pokazuje liczby po około dziesięciu sekundach. Przed ważnym pomiarem odczekaj kilka minut, a po wyjęciu z zimnego auta dłużej. Co jakiś czas kamera klika, a obraz na chwilę staje: wtedy sama się kalibruje.',
    },
    trouble: {
      heading: 'Gdy nic się nie dzieje',
      points: [
        'Zdejmij etui. Grube etui nie pozwala wsunąć wtyku do końca.',
        'Wyszukaj „OTG” w ustawieniach telefonu i włącz tę opcję. Niektóre telefony same ją potem wyłączają.',
        'Zamknij inne aplikacje do kamer, odłącz kamerę, odczekaj pięć sekund i podłącz ją ponownie.',
        'Po odmowie uprawnienia dotknij „$t(common.retry)”. Jeśli Android już nie pyta, dotknij „$t(live.connect.appSettings)” i nadaj tam uprawnienie Aparat.',
      ],
    },
    cameras: {
      heading: 'Jakie kamery',
      body: 'Kelvmark powstał dla kamer InfiRay P2 Pro, Topdon TC001 oraz Thermal Master P1, P2 i P3. Niektóre nowsze kamery o tych nazwach działają inaczej i pojawia się wtedy komunikat „$t(live.connect.unsupported)”.',
      warning: 'Nigdy nie kieruj kamery na słońce, nawet odłączonej. Może to uszkodzić matrycę.',
    },
    markers: {
      heading: 'Jak czytać obraz',
      points: [
        '„$t(instrument.max)”: trójkąt skierowany w górę śledzi najcieplejszy punkt.',
        '„$t(instrument.centre)”: duża liczba to temperatura pod celownikiem.',
        '„$t(instrument.min)”: trójkąt skierowany w dół śledzi najzimniejszy punkt.',
        'Pasek pokazuje, co znaczą kolory. Dopasowują się do kadru, więc jasne nie zawsze znaczy gorące. Aby porównywać kadry, dotknij „$t(instrument.palette.title)” i włącz „$t(instrument.span.lock)”.',
      ],
    },
    aim: {
      heading: 'Z bliska i na wprost',
      body: 'Mały, odległy cel zlewa się z tłem, więc gorący przewód wydaje się chłodniejszy. Podejdź na tyle, na ile to bezpieczne, aż cel będzie szerszy od celownika. Stań prawie na wprost powierzchni, tylko tyle z boku, by nie widzieć własnego odbicia.',
    },
    conditions: {
      heading: 'Ustaw warunki',
      body: 'Każda liczba zależy od przycisku ε pod obrazem. Najważniejsza jest „$t(instrument.conditions.emissivity)”, potem „$t(instrument.conditions.reflected)”. Odległość, temperatura powietrza i wilgotność niewiele zmieniają do kilku metrów. Sprawdzaj je przy każdym zleceniu: po ponownym uruchomieniu aplikacji wracają wartości domyślne.',
    },
    compare: {
      heading: 'Porównuj podobne części',
      body: 'Różnica między dwiema podobnymi częściami pod tym samym obciążeniem mówi więcej niż sama temperatura.',
      points: [
        'Dotknij „$t(instrument.measure.title)”, wybierz „$t(instrument.shapes.spot)”, „$t(instrument.shapes.line)” lub „$t(instrument.shapes.box)”, a potem dotknij obrazu lub przeciągnij po nim. Z ręki najłatwiej mierzyć ramką, bo sama znajduje najcieplejszy punkt.',
        'Umieść jeden obszar na podejrzanej części, a drugi na sprawnej.',
        'W panelu „$t(instrument.measure.title)” dotknij obszaru sprawnej części i włącz „$t(instrument.region.reference)”. Pozostałe pokażą, o ile się od niego różnią.',
      ],
    },
    timing: {
      heading: 'Wybierz dobry moment',
      body: 'Usterkę widać tylko wtedy, gdy płynie ciepło. Instalację elektryczną badaj pod obciążeniem, a podłogówkę podczas nagrzewania. Budynek badaj, gdy w środku jest co najmniej o {{buildingContrast}} cieplej niż na zewnątrz, bez słońca i deszczu na ścianach. Zimna plama to wilgoć albo brak izolacji, więc sprawdź ją wilgotnościomierzem.',
    },
    trust: {
      heading: 'Na ile ufać wynikowi',
      body: 'Odczyty mają dziesiąte części stopnia, ale to nie jest ich dokładność. Kelvmark zakłada dla kamery ±{{accuracy}} lub {{accuracyShare}}, zależnie od tego, co jest większe. Wartość ± przy odczycie to szacunek, który dolicza niepewność emisyjności i odbicia. Dotknij odczytu, aby poznać główną przyczynę i sposób na nią.',
    },
    range: {
      heading: 'Gdy nie ma liczby',
      body: 'Kelvmark odczytuje te kamery od {{rangeMin}} do {{rangeMax}}. To, co kamera widzi jako cieplejsze lub zimniejsze, jest zakreskowane i ma opis „$t(common.outOfRange)”, tak samo jak średnia obszaru, który obejmuje takie miejsce. Podobnie może zadziałać o wiele za niska emisyjność.',
    },
    surfaces: {
      heading: 'Własne ciepło czy odbicie?',
      body: 'Kamera widzi własne ciepło powierzchni zmieszane z odbiciem otoczenia. Emisyjność, czyli ε, pozwala aplikacji je rozdzielić.',
      points: [
        'Farba, tynk, cegła, drewno i plastik pokazują głównie własne ciepło. Wartość {{dullEmissivity}} jest bliska prawdy; dokładniejszą znajdziesz po dotknięciu przycisku ε, a potem „$t(materials.title)”.',
        'Goły metal pokazuje głównie otoczenie. Poniżej ε\u00a0{{reliableEmissivity}} odczyt ma oznaczenie „$t(instrument.unreliable)”.',
      ],
    },
    metal: {
      heading: 'Błyszczący metal to lustro',
      body: 'W pomieszczeniu o temperaturze {{room}} polerowana rura miedziana, która ma {{pipeTrue}}, przy ε\u00a0{{dullEmissivity}} daje odczyt {{pipeShown}}. Prawdę pokazuje tylko naklejona taśma. Bardzo niskie ε nie pomoże, bo wzmacnia każde odbicie. Mierz na taśmie, farbie lub izolacji przewodu. Gorący punkt, który przesuwa się razem z tobą, to odbicie.',
      warning: 'Metal, który na obrazie wygląda na zimny, może poparzyć.',
    },
    tape: {
      heading: 'Mierz na taśmie',
      points: [
        'Przyklej gładko winylową taśmę izolacyjną i odczekaj kilka minut, aż przyjmie temperaturę powierzchni.',
        'Narysuj ramkę na taśmie, z dala od jej brzegów.',
        'W panelu „$t(instrument.measure.title)” dotknij tej ramki, włącz „$t(instrument.region.ownEmissivity)” i ustaw {{tapeEmissivity}}.',
      ],
      warning:
        'Naklejaj taśmę tylko na części wyłączone, sprawdzone na brak napięcia i na tyle chłodne, by ich dotknąć. Nie przekraczaj dopuszczalnej temperatury taśmy.',
    },
    foil: {
      heading: 'Zmierz odbicie na folii',
      body: 'W zwykłym pomieszczeniu temperatura odbita jest bliska pokojowej. Przy kotle, w ciepłej szafie lub pod czystym niebem trzeba ją zmierzyć.',
      points: [
        'Zgnieć folię aluminiową, z grubsza ją rozprostuj i umieść tuż przed celem, równolegle do niego.',
        'Narysuj ramkę na folii, z dala od jej brzegów i palców.',
        'Dotknij przycisku ε, a potem przycisku tej ramki, na przykład „$t(instrument.foil.use, {"region": "B1"})”. Zabierz folię.',
      ],
      warning:
        'Folia przewodzi prąd. Nigdy nie wkładaj jej do szafy pod napięciem ani nie zbliżaj do części pod napięciem.',
    },
    find: {
      heading: 'Wyznacz nieznane ε',
      body: 'Powierzchnia musi być co najmniej o {{leastContrast}} cieplejsza lub zimniejsza od temperatury odbitej.',
      points: [
        'Narysuj jedną ramkę na odkrytej powierzchni, a drugą na taśmie obok. Taśmę może zastąpić termometr stykowy.',
        'Dotknij przycisku ε, potem „$t(instrument.find.title)” i wykonaj trzy kroki.',
        'Ustaw wynik dla tego obszaru albo dla całego obrazu.',
      ],
    },
    glass: {
      heading: 'Szkło zasłania widok',
      points: [
        'Kamera mierzy samą szybę. Dla szkła bez powłoki ustaw ε\u00a0{{glassEmissivity}} albo mierz na taśmie.',
        'Szyba odbija też ciebie, lampy i niebo. Odsuń się w bok, aż zniknie twoja sylwetka.',
        'Niczego za szybą nie da się zmierzyć. To samo dotyczy przezroczystych osłon z tworzywa.',
      ],
    },
    capture: {
      heading: 'Zbierz dokumentację',
      body: 'Zdjęcie zachowuje temperaturę każdego piksela. Otwórz je z ekranu „$t(album.title)”, aby później zmienić emisyjność, obszary lub kolory i dodać notatkę. Kadru nie da się już poprawić, więc każdą usterkę sfotografuj z daleka i z bliska.',
    },
    build: {
      heading: 'Złóż raport',
      body: 'PDF ma stronę podsumowania oraz po jednej stronie na każde ujęcie, z obrazem, warunkami i temperaturami.',
      points: [
        'Otwórz „$t(reports.title)” i dotknij „$t(reports.newReport)”. Wpisz tytuł, klienta i obiekt.',
        'Dotknij „$t(reports.builder.add)”. W każdym komentarzu podaj miejsce, obciążenie lub pogodę oraz zalecenie.',
        'Dotknij „$t(reports.builder.save)” i przeczytaj PDF przed wysłaniem.',
      ],
    },
    send: {
      heading: 'Wyślij plik lub link',
      body: 'Nic nie opuszcza telefonu, dopóki nie wybierzesz jednej z tych opcji.',
      points: [
        '„$t(reports.actions.share)” przekazuje PDF innej aplikacji, na przykład poczcie lub komunikatorowi.',
        '„$t(reports.actions.upload)” umieszcza go na serwerze raportów. Każdy, kto ma link, może go otworzyć przez 7\u00a0dni; potem „$t(reports.actions.copyLink)” tworzy nowy. Usunięcie raportu usuwa go też z serwera.',
      ],
    },
  },
};
