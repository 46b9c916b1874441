export const en = {
  title: 'Image',
} as const;
