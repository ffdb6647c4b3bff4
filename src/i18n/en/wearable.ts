export const wearable = {} as const;
