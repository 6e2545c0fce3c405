import { I18n } from 'i18n-js';
import type { Language } from '@/lib/rules/entities';
import { remembering } from '@/lib/rules/remembering';
import en from '@/locales/en.json';
import es from '@/locales/es.json';

type Catalogue = typeof en;

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<Catalogue>;
export type Translate = (key: TextKey, values?: Record<string, string | number | undefined>) => string;

// Typed, so that a text missing from one language fails the build.
const catalogues: Record<Language, Catalogue> = { en, es };

export const translatorFor = remembering((language: Language): Translate => {
  const i18n = new I18n({}, { locale: language });
  // Not through the constructor, which would copy every text at each launch.
  i18n.translations = catalogues;
  // In one pass. The built-in version rescans what it inserted, and would expand a name such as "%{amount}".
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (__, name: string) => String(values[name]));
  const fixedText = remembering((key: TextKey) => i18n.t(key));
  return (key, values) => (values ? i18n.t(key, values) : fixedText(key));
});
