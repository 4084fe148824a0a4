export async function widenReminders(): Promise<void> {}
