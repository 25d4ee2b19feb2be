/** Milliseconds. Reanimated skips these animations when the system asks for reduced motion. */
export const duration = { short: 200, medium: 300, pulse: 900 } as const;
