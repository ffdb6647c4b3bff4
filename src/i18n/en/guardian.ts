export const guardian = {} as const;
