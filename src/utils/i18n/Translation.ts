/** The same keys as an English catalogue, plus the language's own plural forms beside `_one` and `_other`. */
export type Translation<English, PluralForms extends string = never> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key], PluralForms>;
} & {
  [Key in keyof English as Key extends `${infer Stem}_one` ? `${Stem}_${PluralForms}` : never]: string;
};

export type PolishTranslation<English> = Translation<English, 'few' | 'many'>;
