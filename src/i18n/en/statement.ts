export const statement = { statement: { title: 'Statement' } } as const;
