export const en = {
  title: 'Guide',
} as const;
