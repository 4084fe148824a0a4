export const morningOf = (day) => new Date(`${day}T10:00:00-08:00`);

/** The app stays open, and notices within a minute. */
export async function goToDay({ page }, day) {
  await page.clock.setSystemTime(morningOf(day));
  await page.clock.fastForward('01:01');
}

export async function reopenOn(page, day) {
  await page.clock.setSystemTime(morningOf(day));
  await page.reload();
}
