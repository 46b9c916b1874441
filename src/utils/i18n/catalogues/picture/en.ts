export const en = {
  title: 'Image',
  superResolution: {
    title: 'Super-resolution',
    off: 'Off',
    x2: '2×',
    x4: '4×',
    tooSlow: '4× is off during this recording: the frame rate is under {{fps}}\u00a0fps.',
  },
  effect: {
    title: 'Effect',
    thermal: 'Thermal',
    fusion: 'Fusion',
    pip: 'Picture-in-picture',
  },
  alignment: {
    title: 'Alignment',
    automatic: 'Align',
    byHand: 'By hand',
    idle: 'Align the pictures again when the distance changes.',
    busy: 'Aligning the pictures…',
    aligned: 'The pictures are aligned.',
    unsure:
      'No sure match, so nothing moved. It takes clear edges in both pictures. You can align them by hand.',
    move: 'Move the visible picture onto the thermal one',
    smaller: 'Smaller',
    larger: 'Larger',
    reset: 'Reset',
  },
} as const;
