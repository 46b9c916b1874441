export const en = {
  errors: {
    'app/unexpected': 'Something went wrong. Try again.',
  },
  outOfRange: 'Out of range',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  delete: 'Delete',
  help: 'Help',
  loading: 'Loading…',
  failed: 'That did not work',
  number: {
    increase: 'Increase: {{label}}',
    decrease: 'Decrease: {{label}}',
    refused: 'Enter a number from {{min}} to {{max}}. Nothing was changed.',
    ambiguous: 'That could mean thousands or decimals. Type it without a thousands mark.',
  },
} as const;
