export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
