import { fullDay } from './books';
import { reopenOn } from './clock';
import { expect } from './fixtures';

/** Opens the app on each day in turn, does what that day holds, and compares the app with the books. */
export async function live(app, books, visits) {
  for (const [day, visit] of Object.entries<() => Promise<void>>(visits).sort()) {
    books.turnTo(day);
    await reopenOn(app.page, fullDay(day));
    await visit();
    await books.compare(app);
  }
}

export const onlyLook = () => Promise.resolve();

export async function openSeries(app, title) {
  await app.tab('Bills');
  await app.choose('Recurring');
  const row = app.button(new RegExp(`^${title}, .*(a year|Ended)`));
  // The list builds its rows as they come into sight.
  await app.text('Cost per month').hover();
  await expect(async () => {
    if (!(await row.isVisible())) await app.page.mouse.wheel(0, 300);
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass();
  await row.click();
}

/** From a bill's page or a series' page, ending there. */
export async function edit(app, title, fields, scope) {
  await app.tap('Edit');
  await app.fill(fields);
  await app.tap('Save');
  await app.answer(scope);
  await app.text(`“${title}” saved.`).waitFor();
}

export async function tickOffOverdue(app, books) {
  await app.tab('Bills');
  await app.choose('Open');
  await app.tap('Select');
  await app.tap('Select: Overdue');
  await app.tap('Pay');
  await expect(app.dialog(), books.today).toContainText(books.left(books.overdue()));
  await app.tap(/on its due date$/);
  await app.text(/^Recorded .* on \d+ bill/).waitFor();
  books.settle(books.overdue());
}
