import type { Language } from '../features/accounts/profile';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** Every English key, except that each language has its own plural categories. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: string;
} & {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${PluralCategory}` : never
  ]?: string;
};

export type Catalogue<English> = { en: English } & Record<
  Exclude<Language, 'en'>,
  Translation<NoInfer<English>>
>;

/** Declares one namespace's strings in all languages. The English keys define its type. */
export function defineCatalogue<const English extends Record<string, string>>(
  catalogue: Catalogue<English>,
): Catalogue<English> {
  return catalogue;
}
