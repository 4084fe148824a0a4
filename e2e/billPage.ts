import { expect } from './fixtures';

/** Adds a bill with some of the form's switches on, and ends on its page. */
export async function addBillWith(app, switches, { title, amount, due, recurrence }) {
  await app.tap('Add Bill');
  await app.fill({ Title: title, Amount: amount, 'Due date': due });
  if (recurrence) await app.choose(recurrence);
  for (const name of switches) await app.toggle(name).check();
  await app.tap('Save');
  await app.heading(title).waitFor();
}

export async function splitInto(app, count) {
  await app.tap('Pay in instalments');
  await expect(app.field('Number of parts')).toBeFocused();
  await app.page.keyboard.type(count);
  await app.tap('Save');
  await app.region('Instalments').waitFor();
}
