import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Anleitung',
  next: 'Weiter: {{page}}',
  pages: {
    connecting: {
      title: 'Anschließen',
      summary: 'Einstecken, aufwärmen und was hilft, wenn nichts passiert',
    },
    measuring: {
      title: 'Richtig messen',
      summary: 'Marken, Bereiche, ΔT und wie verlässlich ein Wert ist',
    },
    emissivity: {
      title: 'Emissionsgrad',
      summary: 'Blankes Metall, Glas und wie Klebeband und Alufolie helfen',
    },
    reports: {
      title: 'Bericht erstellen',
      summary: 'Vom Foto vor Ort zum PDF für den Auftraggeber',
    },
  },
  topics: {
    plug: {
      heading: 'Einstecken und erlauben',
      points: [
        'Stecken Sie die Kamera ganz in den USB-C-Anschluss. Das Objektiv zeigt von Ihnen weg.',
        'Erlauben Sie, wonach Android fragt. Die meisten Wärmebildkameras brauchen neben dem USB-Zugriff die Kamera-Berechtigung.',
        'Das „$t(live.title)“ öffnet sich von selbst. Steht es verkehrt, helfen „$t(instrument.rotate)“ und „$t(instrument.mirror)“ unter „$t(picture.title)“.',
      ],
    },
    warmUp: {
      heading: 'Aufwärmen lassen',
      body: 'Eine kalte Kamera zeigt nach etwa zehn Sekunden Werte. Geben Sie ihr vor einer wichtigen Messung einige Minuten, aus dem kalten Fahrzeug auch länger. Ab und zu klickt sie und das Bild steht kurz: Dann kalibriert sie sich.',
    },
    trouble: {
      heading: 'Wenn nichts passiert',
      points: [
        'Nehmen Sie das Telefon aus der Hülle. Eine dicke Hülle lässt den Stecker nicht ganz hinein.',
        'Suchen Sie in den Telefoneinstellungen nach „OTG“ und schalten Sie es ein. Manche Telefone schalten es von selbst wieder aus.',
        'Schließen Sie andere Kamera-Apps, ziehen Sie die Kamera ab und stecken Sie sie nach fünf Sekunden wieder ein.',
        'Haben Sie eine Berechtigung verweigert, tippen Sie auf „$t(common.retry)“. Fragt Android nicht mehr, erlauben Sie die Kamera unter „$t(live.connect.appSettings)“.',
      ],
    },
    cameras: {
      heading: 'Welche Kameras',
      body: 'Kelvmark ist für die InfiRay P2 Pro, die Topdon TC001 und die Thermal Master P1, P2 und P3 gemacht. Manche neueren Kameras dieses Namens arbeiten anders und erscheinen als „$t(live.connect.unsupported)“.',
      warning:
        'Richten Sie die Kamera nie auf die Sonne, auch nicht ausgesteckt. Das kann den Sensor beschädigen.',
    },
    markers: {
      heading: 'Das Bild lesen',
      points: [
        '„$t(instrument.max)“: Das Dreieck nach oben folgt dem heißesten Punkt.',
        '„$t(instrument.centre)“: Das Fadenkreuz liefert die große Zahl.',
        '„$t(instrument.min)“: Das Dreieck nach unten folgt dem kältesten Punkt.',
        'Die Skala zeigt, was die Farben bedeuten. Sie passt sich jedem Motiv an: Hell heißt nicht immer heiß. Zum Vergleichen wählen Sie „$t(instrument.span.lock)“ unter „$t(instrument.palette.title)“.',
      ],
    },
    aim: {
      heading: 'Nah heran, von vorn',
      body: 'Ein kleines, fernes Ziel verschwimmt mit dem Hintergrund, und eine heiße Ader erscheint zu kühl. Gehen Sie so nah heran, wie es sicher ist, bis das Ziel breiter ist als das Fadenkreuz. Messen Sie fast senkrecht zur Fläche, nur so weit seitlich, dass Sie sich nicht spiegeln.',
    },
    conditions: {
      heading: 'Bedingungen einstellen',
      body: 'Jeder Wert hängt von der ε-Schaltfläche unter dem Bild ab. Am meisten zählt „$t(instrument.conditions.emissivity)“, dann „$t(instrument.conditions.reflected)“. Abstand, Lufttemperatur und Luftfeuchte ändern auf wenige Meter kaum etwas. Prüfen Sie sie bei jedem Einsatz: Nach einem Neustart der App gelten wieder die Standardwerte.',
    },
    compare: {
      heading: 'Gleiches vergleichen',
      body: 'Der Unterschied zwischen zwei gleichen Teilen unter gleicher Last sagt mehr als jede einzelne Temperatur.',
      points: [
        'Tippen Sie auf „$t(instrument.measure.title)“, wählen Sie „$t(instrument.shapes.spot)“, „$t(instrument.shapes.line)“ oder „$t(instrument.shapes.box)“ und tippen oder ziehen Sie im Bild. Aus der Hand geht ein Feld am leichtesten: Es findet seinen heißesten Punkt selbst.',
        'Legen Sie einen Bereich auf das verdächtige Teil und einen auf ein intaktes.',
        'Tippen Sie unter „$t(instrument.measure.title)“ auf den Bereich des intakten Teils und schalten Sie „$t(instrument.region.reference)“ ein. Die anderen zeigen nun ihre Abweichung davon.',
      ],
    },
    timing: {
      heading: 'Der richtige Zeitpunkt',
      body: 'Ein Fehler zeigt sich nur, solange Wärme fließt. Prüfen Sie Leitungen unter Last und eine Fußbodenheizung beim Aufheizen. Prüfen Sie ein Gebäude, wenn es innen mindestens {{buildingContrast}} wärmer ist als außen, ohne Sonne oder Regen auf den Wänden. Eine kalte Stelle kann Feuchte oder fehlende Dämmung sein: Messen Sie die Feuchte nach.',
    },
    trust: {
      heading: 'Wie verlässlich ist ein Wert?',
      body: 'Die Werte zeigen Zehntelgrade, so genau sind sie aber nicht. Kelvmark nimmt für die Kamera ±{{accuracy}} oder {{accuracyShare}} an; der größere Wert gilt. Das ± neben einem Wert ist eine Schätzung, die auch Emissionsgrad und Reflexion einbezieht. Tippen Sie auf den Wert, um die größte Ursache und die Abhilfe zu sehen.',
    },
    range: {
      heading: 'Wenn kein Wert erscheint',
      body: 'Kelvmark liest diese Kameras von {{rangeMin}} bis {{rangeMax}}. Was der Kamera heißer oder kälter erscheint, ist schraffiert und zeigt „$t(common.outOfRange)“, ebenso das Mittel jedes Bereichs, der es berührt. Ein viel zu niedriger Emissionsgrad kann dasselbe bewirken.',
    },
    surfaces: {
      heading: 'Eigene Wärme oder Reflexion?',
      body: 'Die Kamera sieht die eigene Wärme einer Fläche, gemischt mit der Reflexion der Umgebung. Mit dem Emissionsgrad ε trennt Kelvmark beides.',
      points: [
        'Farbe, Putz, Ziegel, Holz und Kunststoff zeigen vor allem eigene Wärme. Ein ε von {{dullEmissivity}} passt ungefähr; genauere Werte stehen hinter der ε-Schaltfläche unter „$t(materials.title)“.',
        'Blankes Metall zeigt vor allem die Umgebung. Unter ε\u00a0{{reliableEmissivity}} wird ein Wert als „$t(instrument.unreliable)“ markiert.',
      ],
    },
    metal: {
      heading: 'Blankes Metall spiegelt',
      body: 'In einem Raum mit {{room}} zeigt ein {{pipeTrue}} heißes, poliertes Kupferrohr bei ε\u00a0{{dullEmissivity}} nur {{pipeShown}}. Allein das Klebeband darauf zeigt die Wahrheit. Ein sehr kleines ε hilft nicht, denn es verstärkt jede Reflexion. Messen Sie auf Klebeband, Lack oder der Aderisolierung. Ein heißer Fleck, der mit Ihnen wandert, ist eine Reflexion.',
      warning: 'Auch an Metall, das im Bild kalt aussieht, können Sie sich verbrennen.',
    },
    tape: {
      heading: 'Auf Klebeband messen',
      points: [
        'Kleben Sie PVC-Isolierband glatt auf und warten Sie einige Minuten, bis es so warm ist wie die Fläche.',
        'Ziehen Sie ein Feld auf, das ganz auf dem Band liegt.',
        'Tippen Sie unter „$t(instrument.measure.title)“ auf dieses Feld, schalten Sie „$t(instrument.region.ownEmissivity)“ ein und wählen Sie {{tapeEmissivity}}.',
      ],
      warning:
        'Bekleben Sie nur Teile, die freigeschaltet, auf Spannungsfreiheit geprüft und abgekühlt sind. Beachten Sie die zulässige Temperatur des Bands.',
    },
    foil: {
      heading: 'Reflexion mit Alufolie messen',
      body: 'In einem normalen Raum entspricht die reflektierte Temperatur etwa der Raumtemperatur. Am Kessel, im warmen Schrank oder unter klarem Himmel sollten Sie sie messen.',
      points: [
        'Zerknüllen Sie Alufolie, streichen Sie sie grob glatt und bringen Sie sie parallel direkt vor das Ziel.',
        'Ziehen Sie ein Feld auf der Folie auf, ohne Ränder und Finger.',
        'Tippen Sie auf die ε-Schaltfläche und dann auf die für dieses Feld, etwa „$t(instrument.foil.use, {"region": "B1"})“. Nehmen Sie die Folie weg.',
      ],
      warning:
        'Alufolie leitet. Bringen Sie sie nie in einen Schrank oder in die Nähe von Teilen, die unter Spannung stehen.',
    },
    find: {
      heading: 'Unbekanntes ε bestimmen',
      body: 'Die Fläche muss mindestens {{leastContrast}} wärmer oder kälter sein als die reflektierte Temperatur.',
      points: [
        'Legen Sie ein Feld auf die freie Fläche und eines auf Klebeband daneben. Ein Kontaktthermometer kann das Band ersetzen.',
        'Tippen Sie auf die ε-Schaltfläche, dann auf „$t(instrument.find.title)“, und folgen Sie den drei Schritten.',
        'Übernehmen Sie das Ergebnis für diesen Bereich oder das ganze Bild.',
      ],
    },
    glass: {
      heading: 'Glas versperrt die Sicht',
      points: [
        'Die Kamera misst die Scheibe selbst. Nehmen Sie ε\u00a0{{glassEmissivity}} für unbeschichtetes Glas oder messen Sie auf Klebeband.',
        'Die Scheibe spiegelt auch Sie, Lampen und den Himmel. Treten Sie zur Seite, bis Ihr Umriss verschwindet.',
        'Was dahinter liegt, lässt sich nicht messen. Das gilt auch für klare Abdeckungen aus Kunststoff.',
      ],
    },
    capture: {
      heading: 'Befunde festhalten',
      body: 'Ein Foto behält die Temperatur jedes Pixels. Öffnen Sie es im „$t(album.title)“, um Emissionsgrad, Bereiche oder Farben nachträglich zu ändern und eine Notiz anzufügen. Der Standpunkt lässt sich nicht mehr ändern: Machen Sie von jedem Fehler eine Übersicht und eine Nahaufnahme.',
    },
    build: {
      heading: 'Bericht zusammenstellen',
      body: 'Das PDF hat eine Übersichtsseite und je Aufnahme eine Seite mit Bild, Bedingungen und Temperaturen.',
      points: [
        'Öffnen Sie „$t(reports.title)“ und tippen Sie auf „$t(reports.newReport)“. Tragen Sie Titel, Auftraggeber und Objekt ein.',
        'Tippen Sie auf „$t(reports.builder.add)“. Nennen Sie in jedem Kommentar den Ort, Last oder Wetter und was zu tun ist.',
        'Tippen Sie auf „$t(reports.builder.save)“ und lesen Sie das PDF vor dem Versand.',
      ],
    },
    send: {
      heading: 'Datei oder Link senden',
      body: 'Nichts verlässt das Telefon, bevor Sie einen dieser Wege wählen.',
      points: [
        '„$t(reports.actions.share)“ übergibt das PDF an eine andere App, etwa E-Mail oder einen Messenger.',
        '„$t(reports.actions.upload)“ legt es auf den Berichtsserver. Wer den Link hat, kann es 7\u00a0Tage lang öffnen; danach erzeugt „$t(reports.actions.copyLink)“ einen neuen. Wenn Sie den Bericht löschen, verschwindet er auch vom Server.',
      ],
    },
  },
};
