export const en = {
  title: 'Album',
  errors: {
    'storage/full': 'The phone’s storage is full. Free some space and try again.',
    'storage/write-failed': 'Saving failed. Try again.',
    'storage/read-failed': 'The file could not be read.',
  },
} as const;
