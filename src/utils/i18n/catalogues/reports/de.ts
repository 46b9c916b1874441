import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Berichte',
  newReport: 'Neuer Bericht',
  editReport: 'Bericht bearbeiten',
  defaultTitle: 'Thermografische Prüfung',
  comment: 'Kommentar',
  captures_one: '{{count}} Aufnahme',
  captures_other: '{{count}} Aufnahmen',
  fields: { title: 'Titel', client: 'Auftraggeber', site: 'Objekt', inspector: 'Geprüft von', date: 'Datum' },
  problems: {
    noTitle: 'Geben Sie dem Bericht einen Titel.',
    noItems: 'Fügen Sie mindestens eine Aufnahme hinzu.',
    tooManyItems:
      'Ein Bericht fasst höchstens {{limit}} Aufnahmen. Entfernen Sie einige, um ihn zu speichern.',
    tooLong: 'Verwenden Sie höchstens {{limit}} Zeichen.',
    tooManyLines: 'Verwenden Sie höchstens {{limit}} Zeilen, damit der Text auf die Seite passt.',
    unreadableDate: 'Geben Sie Tag, Monat und Jahr an, etwa 31.01.2027.',
    impossibleDate: 'Diesen Tag gibt es im Kalender nicht.',
    ambiguousDate: 'Das kann der {{first}} oder der {{second}} sein. Schreiben Sie den Monat aus.',
  },
  builder: {
    captures: 'Aufnahmen ({{number}} von {{limit}})',
    add: 'Aufnahmen hinzufügen',
    item: 'Position {{number}}',
    commentOn: 'Kommentar zu Position {{number}}',
    moveUp: 'Position {{number}} nach oben',
    moveDown: 'Position {{number}} nach unten',
    remove: 'Position {{number}} entfernen',
    removeTitle: 'Diese Position samt Kommentar entfernen?',
    removeMessage: 'Die Aufnahme bleibt im Album.',
    removeConfirm: 'Entfernen',
    save: 'Speichern',
    saved: 'Bericht gespeichert',
    resumed: 'Sie setzen einen ungespeicherten Entwurf fort.',
    discard: 'Entwurf verwerfen',
    discardTitle: 'Diesen Entwurf verwerfen?',
    discardMessage: 'Was Sie nicht gespeichert haben, geht verloren. Ihre Aufnahmen bleiben im Album.',
    toExisting: 'Zu einem Bericht hinzufügen',
  },
  picker: {
    add_one: '{{count}} Aufnahme hinzufügen',
    add_other: '{{count}} Aufnahmen hinzufügen',
    none: 'Keine weiteren Aufnahmen',
    noneHint: 'Hier erscheinen Fotos und Videos, die noch nicht in diesem Bericht sind.',
  },
  list: {
    empty: 'Noch keine Berichte',
    emptyHint:
      'Ein Bericht macht aus Ihren Aufnahmen ein PDF für den Auftraggeber, mit einer Seite Messwerte je Aufnahme.',
    unreadable:
      'Einige Berichte sind nicht lesbar: Sie sind beschädigt oder brauchen ein neueres Kelvmark. Ihre Dateien bleiben unverändert.',
    continueDraft: 'Entwurf fortsetzen',
    unsavedChanges: 'Es gibt ungespeicherte Änderungen, die nicht im PDF stehen.',
    outOfDate:
      'Veraltet: Der Inhalt hat sich geändert. Vor dem Öffnen oder Teilen wird das PDF neu erstellt.',
    uploadOutOfDate: 'Veraltet: Die hochgeladene Kopie zeigt noch die alten Bilder und Texte.',
  },
  states: {
    local: 'Auf diesem Telefon',
    uploading: 'Wird hochgeladen',
    uploaded: 'Hochgeladen',
    failed: 'Hochladen fehlgeschlagen',
  },
  steps: {
    drawing: 'Bilder werden vorbereitet …',
    printing: 'PDF wird erstellt …',
    uploading: 'Wird hochgeladen …',
    linking: 'Link wird abgerufen …',
    deleting: 'Wird gelöscht …',
  },
  actions: {
    open: 'Öffnen',
    share: 'Teilen',
    upload: 'Hochladen',
    retry: 'Wiederholen',
    copyLink: 'Link kopieren',
    edit: '{{title}} bearbeiten',
    delete: 'Löschen',
  },
  firstUpload: {
    title: 'Diesen Bericht hochladen?',
    message:
      'Das PDF verlässt Ihr Telefon: Bilder, Temperaturen, Kommentare, Auftraggeber, Objekt, Prüfer und Seriennummer der Kamera. Mitgesendet werden nur eine anonyme Installations-ID und ihr Schlüssel. Wer den Link hat, kann es 7 Tage lang öffnen. Es bleibt auf dem Server, bis Sie den Bericht löschen.',
  },
  oldLink: {
    title: 'Die hochgeladene Kopie ist veraltet',
    message:
      'Ihr Link zeigt noch die alten Bilder und Texte. Laden Sie die aktuelle Fassung hoch; danach wird der Link kopiert.',
  },
  linkCopied: 'Link kopiert. Er gilt bis {{until}}.',
  inUse: {
    removed_one: 'Was Sie löschen, wird auch aus {{count}} Bericht entfernt.',
    removed_other: 'Was Sie löschen, wird auch aus {{count}} Berichten entfernt.',
    uploaded: 'Eine hochgeladene Kopie zeigt die alten Bilder, bis Sie sie erneut hochladen.',
  },
  deleting: {
    title: '„{{title}}“ löschen?',
    local: 'Seine Aufnahmen bleiben im Album.',
    uploaded:
      'Auch die hochgeladene Kopie wird gelöscht, und ihre Links funktionieren nicht mehr. Die Aufnahmen bleiben im Album.',
    done: 'Bericht gelöscht',
    failed: 'Der Bericht wurde nicht gelöscht. {{reason}}',
  },
  pdf: {
    kind: 'Thermografischer Prüfbericht',
    pageOf: 'Seite {{number}} von {{total}}',
    itemOf: 'Position {{number}} von {{total}}',
    camera: 'Kamera',
    withSerial: '{{model}}, Seriennr. {{serial}}',
    manyCameras: 'Mehrere; siehe die Seite der jeweiligen Position',
    unverified:
      'Hinweis: Kameraeinstellungen ungeprüft. Emissionsgrad und Verstärkung der Kamera sind nicht bestätigt.',
    serial: 'Seriennr.',
    accuracy: 'Genauigkeit',
    accuracyValue:
      'Für die Kamera angenommen: ±{{degrees}} oder ±{{share}} vom Messwert (der größere Wert gilt)',
    extremes: 'Niedrigste und höchste Temperatur je Bild',
    method:
      'Die Temperaturen sind um Emissionsgrad, Reflexion und Luft korrigiert und auf 0,1° angegeben; das ist ihre Auflösung, nicht ihre Genauigkeit. Jedes ± ist eine Schätzung aus der angenommenen Genauigkeit der Kamera und der Unsicherheit von Emissionsgrad und reflektierter Temperatur. Diese Seite verwendet den Emissionsgrad des Bildes; ein Bereich mit eigenem Wert kann höher oder niedriger liegen. ΔT ist die Differenz zum Referenzbereich.',
    unreliable:
      'Unzuverlässig: Unter einem Emissionsgrad von {{limit}} spiegelt eine Oberfläche stark ihre Umgebung.',
    number: 'Nr.',
    taken: 'Zeitpunkt',
    source: 'Quelle',
    firstFrame: 'Erstes Bild einer Aufzeichnung',
    conditions: 'Messbedingungen',
    emissivity: 'Emissionsgrad ε',
    distance: 'Abstand',
    reflected: 'Reflektierte Temperatur',
    air: 'Lufttemperatur',
    humidity: 'Relative Luftfeuchte',
    region: 'Bereich',
    wholePicture: 'Ganzes Bild',
    centre: 'Mitte',
    spot: 'Punkt',
    line: 'Linie',
    box: 'Feld',
    min: 'Minimum',
    avg: 'Mittel / Punkt',
    max: 'Maximum',
    deltaAvg: 'ΔT Mittel',
    deltaMax: 'ΔT Max.',
    reference: 'Referenz',
    above: 'zu hoch',
    below: 'zu niedrig',
    shareOfPixels: '{{share}} der Pixel',
  },
  errors: {
    'report/print-failed':
      'Das PDF konnte nicht erstellt werden. Der Bericht ist gespeichert; versuchen Sie es erneut.',
    'report/capture-unreadable':
      'Position {{detail}} ist nicht lesbar. Entfernen Sie sie aus dem Bericht und versuchen Sie es erneut.',
    'report/empty':
      'Dieser Bericht enthält keine Aufnahmen mehr. Bearbeiten Sie ihn, um welche hinzuzufügen.',
    'report/no-viewer':
      'Keine App auf diesem Telefon öffnet PDFs. Installieren Sie eine oder wählen Sie „Teilen“.',
    'upload/no-server':
      'Diese Version von Kelvmark hat keinen Berichtsserver und kann nichts hochladen. Wählen Sie „Teilen“.',
    'upload/offline': 'Keine Verbindung. Stellen Sie eine her und versuchen Sie es erneut.',
    'upload/unreachable':
      'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    'upload/timeout': 'Der Server hat 30 Sekunden lang nicht geantwortet. Versuchen Sie es erneut.',
    'upload/refused': 'Der Server hat die Anfrage abgelehnt (Fehler {{detail}}).',
    'upload/too-large':
      'Das PDF ist für den Server zu groß. Teilen Sie den Bericht auf oder wählen Sie „Teilen“.',
    'upload/busy': 'Der Server ist gerade nicht verfügbar. Versuchen Sie es in einer Minute erneut.',
    'upload/missing': 'Dieser Bericht liegt nicht mehr auf dem Server. Laden Sie ihn erneut hoch.',
  },
};
