export const en = {
  errors: {
    'video/encode-failed': 'The MP4 could not be made.',
  },
} as const;
