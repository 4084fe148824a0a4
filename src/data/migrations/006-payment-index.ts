export async function indexPayments(): Promise<void> {}
