import { readFileSync } from 'node:fs';
import { de } from '../src/i18n/de/german';
import { es } from '../src/i18n/es/spanish';
import { i18n } from '../src/i18n/t';
import { backupOf } from '../test/support/backups';
import { GOOD_KEY, payTheNamedBill } from '../test/support/provider';
import { tourHousehold } from './tourHousehold';

/** For a placeholder in a button's name. */
const ANY = '.*';
const LAPSED = backupOf([{ title: 'Gas', amount: 60, dueDate: '2026-12-05', recurrence: 'monthly' }]);
const SHEET = 'Name,Cost,Due Date,Paid,Category\nSauna,25,03/04/2027,no,Sport\nSwim club,free,04/05/2027,no,\n';

/** The driver's actions by message key, so that one walk serves every language. */
function speaking(app, language) {
  for (const [name, words] of Object.entries({ de, es })) i18n.addResourceBundle(name, 'translation', words);
  const say = i18n.getFixedT(language);
  const starting = (key, values) => new RegExp(`^${say(key, values)}(,|$)`);
  const button = (key, values) => app.button(starting(key, values));
  return {
    say,
    button,
    tap: (key, values) => button(key, values).first().click(),
    ready: (key, values) => button(key, values).first().click({ trial: true }),
    sees: (key, values) => app.text(say(key, values)).first().waitFor(),
    tab: (name) => app.tab(say(`tabs.${name}`)),
    choose: (key) =>
      app.page
        .getByRole('radio', { name: say(key), exact: true })
        .first()
        .click(),
    answer: (key) => app.answer(say(key)),
    fill: (key, value) => app.fill({ [say(key)]: value }),
    pick: (key, files) => app.pick(starting(key), files),
    back: () => app.tap(say('actions.back')),
  };
}

async function setUp({ app, provider, backup, visit, say, tap, ready, sees, tab, answer, fill, pick, back }) {
  async function restore(file, screen) {
    await tab('Settings');
    await tap('data.title');
    await pick('backup.restore', { 'backup.json': file });
    await app.dialog().waitFor();
    if (screen) await visit(screen);
    await answer('backup.replaceConfirm');
    await app.text(new RegExp(say('backup.restored', { bills: ANY, payments: ANY }))).waitFor();
    await back();
  }
  await sees('home.emptyTitle');
  await visit('empty');
  await restore(LAPSED);
  await tab('Home');
  await sees('series.review.title');
  await visit('review');
  await restore(backup, 'restore');

  provider.reply = payTheNamedBill;
  await tap('ai.title');
  await fill('ai.baseUrl', provider.url);
  await fill('ai.model', 'test-model');
  await fill('ai.apiKey', GOOD_KEY);
  await app.toggle(say('ai.title')).click();
  await answer('ai.turnOn');
  await visit('ai-settings');
  await tap('actions.save');
  await tap('actions.dismiss');
}

async function home({ app, visit, say, tap, ready, sees, tab, answer, fill, pick, back }) {
  await tab('Home');
  await sees('home.autopaid');
  await visit('autopaid');
  await tap('home.dismissOf', { section: say('home.autopaid') });
  await app.region(say('home.autopaid')).waitFor({ state: 'detached' });
  await visit('home');

  await tap('ai.title');
  await ready('ai.send');
  await visit('ai-sheet');
  await fill('ai.text', say('ai.examples.0'));
  await tap('ai.send');
  await sees('ai.draft.payment');
  await visit('ai-draft');
  await tap('ai.draft.discard');

  await tap('billForm.titles.electricity');
  await sees('estimate.note');
  await visit('estimate');
  await tap('estimate.confirm');
  await sees('estimate.paysNothing');
  await visit('confirm-amount');
  await tap('actions.cancel');
  await back();

  await app.region(say('home.nextUp')).getByRole('button').first().click();
  await sees('bill.details');
  await visit('overdue-bill');
  await tap('payment.record');
  await fill('payment.amount', '200');
  await pick('receipts.file', { 'receipt.png': readFileSync('assets/icon.png') });
  await ready('receipts.removeNumber', { number: 1 });
  await visit('payment');
  await tap('actions.save');
  await ready('actions.undo');
  await visit('toast');
  await tap('actions.dismiss');
  await tap('receipts.open', { number: 1 });
  await ready('receipts.share');
  await visit('receipt');
  await back();
  await tap('actions.delete');
  await app.dialog().waitFor();
  await visit('dialog');
  await answer('actions.cancel');
  await back();
}

async function bills({ visit, say, button, tap, ready, sees, tab, choose, answer, fill, back }) {
  await tab('Bills');
  await sees('list.select.start');
  await visit('bills');
  await tap('list.filters');
  await ready('list.apply');
  await visit('filters');
  await tap('actions.close');

  await fill('list.search', say('billForm.titles.dentist'));
  await tap('billForm.titles.dentist');
  await sees('plan.change');
  await visit('bill');
  await tap('plan.change');
  await sees('plan.editHint');
  await visit('instalments');
  await tap('actions.cancel');
  await tap('bill.statement');
  await ready('statement.printOrSave');
  await visit('statement');
  await back();
  await back();
  await tap('list.clearSearch');

  await tap('list.select.start');
  await tap('list.select.named', { which: ANY });
  await visit('selection');
  await tap('list.select.pay');
  await sees('list.select.payToday');
  await visit('pay-selected');
  await answer('actions.cancel');
  await tap('actions.cancel');

  await choose('list.views.recurring');
  await sees('list.headline.cost');
  await visit('recurring');
  await button('list.aYear', { amount: ANY })
    .filter({ hasNotText: new RegExp(say('series.endsOn', { day: ANY })) })
    .first()
    .click();
  await sees('series.coming');
  await tap('series.pause');
  await sees('series.pauseHint');
  await visit('series');
  await back();

  await tap('bill.add');
  await sees('billForm.more');
  await visit('new-bill');
  await choose('recurrence.custom');
  await tap('billForm.more');
  await tap('actions.save');
  await sees('input.titleMissing');
  await visit('bill-form');
  await tap('actions.cancel');
  await answer('leave.discard');
}

async function overviews({ visit, tap, ready, sees, tab, choose, back }) {
  await tab('Calendar');
  await sees('calendar.monthTotal');
  await visit('calendar');
  await tap('calendar.monthTotal');
  await ready('actions.back');
  await visit('dues');
  await back();
  await choose('calendar.views.periods');
  await sees('calendar.periodTotal');
  await visit('pay-periods');

  await tab('Statistics');
  await sees('statistics.categories');
  await visit('statistics');
  await tap('statistics.allPayments');
  await sees('paymentList.total');
  await visit('payments');
  await tap('paymentList.filters');
  await ready('paymentList.apply');
  await visit('payment-filters');
  await tap('actions.close');
  await back();
}

async function settings({ visit, tap, ready, sees, tab, pick, back }) {
  async function open(key, sign, screen) {
    await tap(key);
    await sees(sign);
    await visit(screen);
  }
  await tab('Settings');
  await sees('reminders.global');
  await visit('settings');
  await open('paydays.title', 'paydays.add', 'paydays');
  await open('paydays.usualName', 'paydays.delete', 'payday-form');
  await tap('actions.cancel');
  await back();
  await open('categories.title', 'categories.builtInTag', 'categories');
  await open('categories.add', 'categories.colors.green', 'category-form');
  await tap('actions.cancel');
  await back();
  await open('lock.title', 'lock.unavailable', 'lock');
  await back();
  await open('privacy.title', 'privacy.aiTitle', 'privacy');
  await back();

  await open('data.title', 'data.csvSection', 'data');
  await open('log.title', 'log.about', 'log');
  await back();
  await pick('csv.import', { 'sheet.csv': SHEET });
  await ready('csv.orders.dayFirst', { day: ANY });
  await visit('import-question');
  await tap('csv.orders.dayFirst', { day: ANY });
  await ready('csv.confirm');
  await visit('import');
  await open('csv.columnsTitle', 'csv.hasHeader', 'import-columns');
  await tap('csv.continue');
  await open('csv.confirm', 'csv.doneTitle', 'import-done');
  await tap('actions.done');
  await open('points.title', 'points.causes.import', 'restore-points');
}

/** Walks through every screen, from a fresh install, and calls `visit` with the name of each. */
export async function tour(app, provider, { language = 'en', ...household }, visit) {
  const actions = speaking(app, language);
  const walk = { app, provider, visit, backup: await tourHousehold(actions.say, household), ...actions };
  for (const part of [setUp, bills, overviews, home, settings]) await part(walk);
}
