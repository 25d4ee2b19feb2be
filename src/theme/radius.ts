export const radius = { sm: 8, md: 18, card: 24, hero: 32, pill: 999 } as const;
