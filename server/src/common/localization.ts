export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Localized<Value> = Record<Language, Value>;
export type LocalizedText = Localized<string>;

export const LOCALES: LocalizedText = { tr: 'tr-TR', en: 'en-GB' };

export function localize<Value>(createValue: (language: Language) => Value): Localized<Value> {
  return { tr: createValue('tr'), en: createValue('en') };
}
