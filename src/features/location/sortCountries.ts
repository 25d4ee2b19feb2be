import type { Language } from '../accounts/profile';
import type { Country } from './towns';

/** Returns the country of `phoneTimeZone` first, then the others in the language's order. */
export function sortCountries(
  countries: readonly Country[],
  language: Language,
  phoneTimeZone: string,
): Country[] {
  const collator = new Intl.Collator(language);
  const getRank = (country: Country): number => (country.timeZones.includes(phoneTimeZone) ? 0 : 1);
  return [...countries].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      collator.compare(first.names[language], second.names[language]),
  );
}
