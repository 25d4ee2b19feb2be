/** Returns two letters for a Latin name, and one for scripts in which initials are unusual. */
export function getInitials(name: string, language: string): string {
  const words = name.split(' ').map(word => [...word]);
  const [first = '', second = ''] = words[0] ?? [];
  if (!/[A-Za-z\u00c0-\u024f]/.test(first)) return first;
  const lastInitial = words.length > 1 ? words.at(-1)?.[0] : second;
  return `${first}${lastInitial}`.toLocaleUpperCase(language);
}
