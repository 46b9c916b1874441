export const en = {
  title: 'Reports',
  errors: {
    'upload/offline': 'You are offline. Connect to a network and try again.',
  },
} as const;
