export const en = {
  errors: {
    'camera/unsupported': 'Unsupported device ({{detail}})',
    'camera/start-failed': 'The camera did not start. Unplug it and plug it in again.',
  },
} as const;
