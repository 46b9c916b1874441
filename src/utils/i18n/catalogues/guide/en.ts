// Controls are named through $t(), so the Guide always calls them what their screens do.
export const en = {
  title: 'Guide',
  next: 'Next: {{page}}',
  pages: {
    connecting: {
      title: 'Connecting',
      summary: 'Plugging in, warming up, and what to try when nothing happens',
    },
    measuring: {
      title: 'Measuring',
      summary: 'Markers, regions, ΔT, and how far to trust a number',
    },
    emissivity: {
      title: 'Emissivity',
      summary: 'Shiny metal, glass, and how tape and foil help',
    },
    reports: {
      title: 'Making a report',
      summary: 'From photos on site to a PDF for the client',
    },
  },
  topics: {
    plug: {
      heading: 'Plug in and allow',
      points: [
        'Push the camera fully into the phone’s USB-C port, with the lens facing away from you.',
        'Allow what Android asks. Most thermal cameras need the Camera permission as well as USB access.',
        '“$t(live.title)” opens by itself. If the picture is the wrong way round, use “$t(instrument.rotate)” or “$t(instrument.mirror)” under “$t(picture.title)”.',
      ],
    },
    warmUp: {
      heading: 'Let it warm up',
      body: 'A cold camera takes about ten seconds to show numbers. Give it a few minutes before a reading that matters, and longer if it comes from a cold van. Now and then it clicks and the picture stops for a moment: it is calibrating itself.',
    },
    trouble: {
      heading: 'If nothing happens',
      points: [
        'Take the phone out of its case. A thick case keeps the plug from going right in.',
        'Search the phone’s settings for “OTG” and turn it on. Some phones turn it off again by themselves.',
        'Close other camera apps, unplug the camera, wait five seconds and plug it in again.',
        'If you refused a permission, tap “$t(common.retry)”. If Android no longer asks, tap “$t(live.connect.appSettings)” and allow Camera there.',
      ],
    },
    cameras: {
      heading: 'Which cameras',
      body: 'Kelvmark is made for the InfiRay P2 Pro, the Topdon TC001 and the Thermal Master P1, P2 and P3. Some newer cameras sold under these names work differently and show “$t(live.connect.unsupported)”.',
      warning: 'Never point the camera at the sun, even unplugged. It can damage the sensor.',
    },
    markers: {
      heading: 'Read the picture',
      points: [
        '“$t(instrument.max)”: the triangle that points up follows the hottest point.',
        '“$t(instrument.centre)”: the crosshair gives the large number.',
        '“$t(instrument.min)”: the triangle that points down follows the coldest point.',
        'The bar shows what the colours mean. They adjust to each view, so bright need not mean hot. To compare views, turn on “$t(instrument.span.lock)” under “$t(instrument.palette.title)”.',
      ],
    },
    aim: {
      heading: 'Get close and face it',
      body: 'A small, distant target blends with its background, so a hot wire reads too cool. Go as close as is safe, until the target is wider than the crosshair. Stand nearly square to the surface, just far enough aside not to see your own reflection.',
    },
    conditions: {
      heading: 'Set the conditions',
      body: 'Every number depends on the ε button under the picture. “$t(instrument.conditions.emissivity)” matters most, then “$t(instrument.conditions.reflected)”. Distance, air temperature and humidity change little within a few metres. Check them at every job: they go back to the defaults when the app starts afresh.',
    },
    compare: {
      heading: 'Compare like with like',
      body: 'The difference between two similar parts under the same load says more than either temperature.',
      points: [
        'Tap “$t(instrument.measure.title)”, pick “$t(instrument.shapes.spot)”, “$t(instrument.shapes.line)” or “$t(instrument.shapes.box)”, then tap or drag on the picture. A box is easiest by hand, since it finds its own hottest point.',
        'Put one region on the suspect part and one on a sound one.',
        'Under “$t(instrument.measure.title)”, tap the sound part’s region and turn on “$t(instrument.region.reference)”. The others now show how far they differ from it.',
      ],
    },
    timing: {
      heading: 'Pick the right moment',
      body: 'A fault shows only while heat flows. Check wiring under load, and a heated floor as it warms up. Check a building when it is at least {{buildingContrast}} warmer inside than out, with no sun or rain on the walls. A cold patch may be damp or missing insulation, so confirm it with a moisture meter.',
    },
    trust: {
      heading: 'How far to trust a number',
      body: 'Readings show tenths of a degree, but that is not their accuracy. Kelvmark assumes that the camera is good to ±{{accuracy}} or {{accuracyShare}}, whichever is larger. The ± beside a reading is an estimate that adds doubt about emissivity and reflection. Tap the reading to see the largest cause and what to do about it.',
    },
    range: {
      heading: 'When there is no number',
      body: 'Kelvmark reads these cameras from {{rangeMin}} to {{rangeMax}}. What looks hotter or colder to the camera is striped and reads “$t(common.outOfRange)”, as does the average of any region that touches it. An emissivity set far too low can do the same.',
    },
    surfaces: {
      heading: 'Own heat or reflection?',
      body: 'The camera sees a surface’s own heat mixed with a reflection of its surroundings. Emissivity, ε, tells Kelvmark how to separate them.',
      points: [
        'Paint, plaster, brick, wood and plastic show mostly their own heat. An ε of {{dullEmissivity}} is close; for a better value, tap the ε button and then “$t(materials.title)”.',
        'Bare metal shows mostly its surroundings. Below ε\u00a0{{reliableEmissivity}}, a reading is marked “$t(instrument.unreliable)”.',
      ],
    },
    metal: {
      heading: 'Shiny metal is a mirror',
      body: 'In a room at {{room}}, a polished copper pipe at {{pipeTrue}} reads {{pipeShown}} with ε left at {{dullEmissivity}}. Only the tape on it shows the truth. A very low ε is no cure, because it magnifies every reflection. Measure on tape, paint or a cable’s insulation instead. A hot spot that moves when you move is a reflection.',
      warning: 'Metal that looks cold in the picture can still burn you.',
    },
    tape: {
      heading: 'Measure on tape',
      points: [
        'Press vinyl electrical tape flat on the surface, and wait a few minutes until it is just as warm.',
        'Draw a box well inside the tape.',
        'Under “$t(instrument.measure.title)”, tap that box, turn on “$t(instrument.region.ownEmissivity)” and set {{tapeEmissivity}}.',
      ],
      warning:
        'Apply tape only to parts that are switched off, proved dead and cool enough to touch. Keep within the tape’s rated temperature.',
    },
    foil: {
      heading: 'Measure the reflection on foil',
      body: 'In an ordinary room the reflected temperature is about room temperature. Near a boiler, in a warm cabinet or under a clear sky, measure it.',
      points: [
        'Crumple aluminium foil, flatten it roughly, and put it just in front of the target, facing the same way.',
        'Draw a box on the foil, clear of its edges and your fingers.',
        'Tap the ε button, then the button for that box, such as “$t(instrument.foil.use, {"region": "B1"})”. Take the foil away.',
      ],
      warning: 'Foil conducts. Never bring it into a live cabinet or near live parts.',
    },
    find: {
      heading: 'Find an unknown ε',
      body: 'The surface must be at least {{leastContrast}} warmer or colder than the reflected temperature.',
      points: [
        'Draw one box on the bare surface and one on tape beside it. A contact thermometer can replace the tape.',
        'Tap the ε button, then “$t(instrument.find.title)”, and follow its three steps.',
        'Apply the answer to that region or to the whole picture.',
      ],
    },
    glass: {
      heading: 'Glass blocks the view',
      points: [
        'The camera measures the pane itself. Use ε\u00a0{{glassEmissivity}} for uncoated glass, or measure on tape.',
        'The pane also mirrors you, lamps and the sky. Step aside until your own outline has gone.',
        'Nothing behind it can be measured. That goes for clear plastic covers too.',
      ],
    },
    capture: {
      heading: 'Take the evidence',
      body: 'A photo keeps the temperature of every pixel. Open it from the “$t(album.title)” to change emissivity, regions or colours afterwards, and to add a note. Aim and distance cannot be mended later, so take an overview and a close-up of each fault.',
    },
    build: {
      heading: 'Build the report',
      body: 'The PDF has a summary page, and a page for each capture with its picture, conditions and temperatures.',
      points: [
        'Open “$t(reports.title)” and tap “$t(reports.newReport)”. Fill in the title, client and site.',
        'Tap “$t(reports.builder.add)”. In each comment, say where it is, what the load or weather was, and what should be done.',
        'Tap “$t(reports.builder.save)”, and read the PDF before you send it.',
      ],
    },
    send: {
      heading: 'Send a file or a link',
      body: 'Nothing leaves the phone until you choose one of these.',
      points: [
        '“$t(reports.actions.share)” hands the PDF to another app, such as email or a messenger.',
        '“$t(reports.actions.upload)” puts it on the report server. Anyone with the link can open it for 7\u00a0days; after that, “$t(reports.actions.copyLink)” makes a new one. Deleting the report removes it from the server too.',
      ],
    },
  },
} as const;
