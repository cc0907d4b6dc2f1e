export const paperwork = {} as const;
