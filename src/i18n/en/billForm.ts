export const billForm = {} as const;
