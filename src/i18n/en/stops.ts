export const stops = {} as const;
