export async function addRestorePoints(): Promise<void> {}
