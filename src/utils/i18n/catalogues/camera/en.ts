export const en = {
  errors: {
    'camera/unsupported':
      'Kelvmark cannot read temperatures from the USB device {{detail}}. Plug in an InfiRay P2 Pro, a Topdon TC001, or a Thermal Master P1, P2 or P3. Some newer cameras sold under these names work differently.',
    'camera/start-failed':
      'The camera did not start. Close other camera apps, then unplug it and plug it in again.',
    'camera/stream-stopped':
      'The camera stopped sending pictures. Check that it is pushed in fully and the phone’s case is not in the way, then try again.',
    'camera/settings-stuck':
      'The camera holds settings from another app that would make its temperatures wrong. To clear them, unplug it, wait five seconds and plug it in again.',
  },
} as const;
