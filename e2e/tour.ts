import { readFileSync } from 'node:fs';
import { GOOD_KEY, payTheNamedBill } from '../test/support/provider';

/** Walks through every screen, from a fresh install, and calls `visit` with the name of each. */
export async function tour(app, provider, backup, visit) {
  await app.heading('No bills yet').waitFor();
  await visit('empty');
  await app.restore(backup);
  provider.reply = payTheNamedBill;
  await app.setUpAi(provider.url, GOOD_KEY);
  await app.tap('Dismiss');
  await app.region('Next up').waitFor();
  await visit('home');

  await app.region('Partially paid').getByRole('button', { name: /^Rent/ }).first().click();
  await app.button('Edit').waitFor();
  await visit('bill');
  await app.tap('Record Payment');
  await app.fill({ Amount: '200' });
  await app.pick('Attach file', { 'receipt.png': readFileSync('assets/icon.png') });
  await app.button('Remove receipt 1').waitFor();
  await app.field('Amount').scrollIntoViewIfNeeded();
  await visit('payment');
  await app.tap('Save');
  await app.button('Undo').click({ trial: true });
  await visit('toast');
  await app.tap('Dismiss');
  await app.tap('Open receipt 1');
  await app.button('Share').waitFor();
  await visit('receipt');
  await app.back();
  await app.tap('Delete');
  await app.dialog().waitFor();
  await visit('dialog');
  await app.answer('Cancel');
  await app.back();

  await app.tap('Add Bill');
  await app.choose('Custom');
  await app.tap('Save');
  await app.text('Enter a title.').waitFor();
  await visit('bill-form');
  await app.tap('Cancel');
  await app.answer('Discard');

  await app.tap('AI Entry');
  await app.button('Send').click({ trial: true });
  await visit('ai-sheet');
  await app.field('Describe a bill or a payment').fill('paid electricity 45 today');
  await app.tap('Send');
  await app.text(/^Balance /).waitFor();
  await visit('ai-draft');
  await app.tap('Discard');

  await app.tab('Bills');
  await app.rows().first().waitFor();
  await visit('bills');
  await app.tap('Filters');
  await app.button('Apply').click({ trial: true });
  await visit('filters');
  await app.tap('Close');
  await app.tab('Statistics');
  await app.heading('Recent payments').waitFor();
  await visit('statistics');
  await app.tab('Settings');
  await app.toggle('Global reminders').waitFor();
  await visit('settings');

  await app.settingsPage('Categories');
  await app.button('Add Category').waitFor();
  await visit('categories');
  await app.tap('Add Category');
  await app.field('Name').waitFor();
  await visit('category-form');
  await app.tap('Cancel');
  await app.back();
  await app.settingsPage('AI Entry');
  await app.field('Base URL').waitFor();
  await visit('ai-settings');
  await app.tap('Close');
  await app.settingsPage('Privacy');
  await visit('privacy');
  await app.back();
  await app.settingsPage('Data');
  await app.button(/^Import CSV/).waitFor();
  await visit('data');
  await app.pick(/^Import CSV/, {
    'sheet.csv': 'Name,Cost,Due Date,Paid,Category\nGym,25,2027-04-01,no,Sport\nSwim club,free,2027-04-02,no,\n',
  });
  await app.button('Import').click({ trial: true });
  await visit('import');
}
