export const en = {
  errors: {
    'app/unexpected': 'Something went wrong. Try again.',
  },
  outOfRange: 'Out of range',
} as const;
