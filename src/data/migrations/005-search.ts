export async function widenSearch(): Promise<void> {}
