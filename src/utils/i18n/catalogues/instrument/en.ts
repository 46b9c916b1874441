export const en = {
  picture: 'Thermal picture',
  centre: 'Centre',
  min: 'Min',
  max: 'Max',
  avg: 'Avg',
  deviation: 'Std deviation',
  pixels: 'Pixels',
  wholePicture: 'Whole picture',
  reference: 'Reference',
  deltaMax: 'ΔT: max − {{reference}} max',
  deltaAvg: 'ΔT: avg − {{reference}} avg',
  unreliable: 'Unreliable',
  waiting: 'Numbers return with the next live picture.',
  locked: 'Conditions and regions are locked while recording.',
  lockedShort: 'Conditions and regions locked while recording',
  rotate: 'Rotate',
  mirror: 'Mirror',
  shapes: {
    spot: 'Spot',
    line: 'Line',
    box: 'Box',
  },
  toolHints: {
    spot: 'Tap the picture to place the spot',
    line: 'Drag on the picture to draw the line',
    box: 'Drag on the picture to draw the box',
  },
  nudge: {
    title: 'Nudge',
    left: 'One pixel left',
    right: 'One pixel right',
    up: 'One pixel up',
    down: 'One pixel down',
  },
  measure: {
    title: 'Measure',
    hint: 'Tap a region for its name, emissivity and ΔT.',
  },
  region: {
    name: 'Name',
    delete: 'Delete {{id}}',
    reference: 'Reference for ΔT',
    referenceHint: 'The other regions are compared with this one',
    ownEmissivity: 'Own emissivity',
    followsPicture: 'When off, it follows the picture’s {{emissivity}}',
    profile: 'Temperature profile',
    alongLine: 'Pixels along the line',
    histogram: 'Histogram',
  },
  conditions: {
    title: 'Conditions',
    summary: 'ε\u00a0{{emissivity}} · {{distance}} · refl.\u00a0{{reflected}}',
    emissivity: 'Emissivity',
    distance: 'Distance',
    reflected: 'Reflected temperature',
    air: 'Air temperature',
    humidity: 'Relative humidity',
  },
  foil: {
    how: 'To measure it, hold crumpled, flattened foil at the target and put a region on the foil.',
    use: 'Foil in {{region}}',
    failed: '{{id}} gives no reading now. Check that the picture is live and the foil is in range.',
  },
  find: {
    title: 'Find emissivity',
    needsRegion:
      'First draw a box on the surface. Its true temperature then comes from a contact thermometer, or from a second box on a patch of vinyl tape.',
    addBox: 'Draw a box',
    confirm: 'This reflected temperature is right',
    whyConfirm: 'The answer depends on it',
    surface: 'Region on the bare surface',
    source: 'Its true temperature comes from',
    thermometer: 'Contact thermometer',
    tape: 'Tape in {{region}}',
    contact: 'Thermometer reading',
    orTape: 'No thermometer? Stick vinyl tape on the surface and add a second region on the tape.',
    next: {
      reflected: 'Step 1 of 3: measure or confirm the reflected temperature.',
      surface: 'Step 2 of 3: pick the region on the bare surface.',
      trueTemperature: 'Step 3 of 3: give the surface’s true temperature.',
    },
    refusals: {
      outOfRange: 'Part of a region is out of range. Move it or make it smaller.',
      lowContrast:
        'The surface is too near the reflected temperature. It must be at least {{contrast}} warmer or colder.',
      tooLow:
        'The answer is below {{min}}. Check both temperatures; if they are right, the surface is a mirror, so measure on tape.',
      tooHigh:
        'The answer is above {{max}}, which no surface is. Check the true and the reflected temperature.',
    },
    applyTo: 'Apply to {{id}}',
    applyToPicture: 'Apply to picture',
  },
  trust: {
    title: 'Estimated uncertainty',
    of: {
      centre: 'Centre reading',
      min: 'Coldest point',
      max: 'Hottest point',
    },
    causes: {
      camera: 'Camera',
      emissivity: 'Emissivity',
      reflection: 'Reflection',
    },
    advice: {
      camera:
        'The largest cause is the camera, assumed good to ±{{accuracy}} or 2\u00a0%. Let it warm up for a few minutes, and compare like parts in one picture (ΔT), where most of that error cancels.',
      emissivity: 'The largest cause is the emissivity. Put vinyl tape on the surface and measure the tape.',
      reflection:
        'The largest cause is the reflection. Measure the reflected temperature on foil, and shield the surface from hot or cold things nearby.',
    },
    unreliable:
      'Below ε\u00a0{{limit}} a reading is unreliable, because the surface mostly mirrors its surroundings. Measure on vinyl tape instead.',
  },
  outOfRange: {
    below: 'Colder than the camera can measure. Its range is {{min}} to {{max}}.',
    above: 'Hotter than the camera can measure. Its range is {{min}} to {{max}}.',
    reflection:
      'With these conditions the reflection alone would be more than the camera saw. Check the emissivity and the reflected temperature.',
    model:
      'The corrected temperature lies outside {{min}} to {{max}}. Check the emissivity and the reflected temperature.',
    share: '{{share}} of the picture is out of range.',
  },
  palette: {
    title: 'Palette',
    names: {
      iron: 'Iron',
      rainbow: 'Rainbow',
      whiteHot: 'White hot',
      blackHot: 'Black hot',
      lava: 'Lava',
      arctic: 'Arctic',
    },
  },
  span: {
    lock: 'Lock the span',
    automatic: 'Automatic: colours follow the picture',
    manual: 'Manual: each temperature keeps its colour',
    minC: 'Span minimum',
    maxC: 'Span maximum',
  },
  textSize: {
    tool: 'Text size',
    title: 'Text size',
    label: 'Labels on the picture',
  },
} as const;
