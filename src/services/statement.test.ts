import { beforeEach, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { openHome, RECEIPT } from '../../test/support/home';
import { ENTERED_ON, enterHousehold } from '../../test/support/household';
import { ALL_TIME } from '../domain/search/paymentFilter';
import { statementFileName, writeStatement } from './statement';
import { loadStatementRecords } from './statementRecords';

let home;
beforeEach(async () => {
  home = await openHome({ today: ENTERED_ON });
});

const recordsOf = (subject) => loadStatementRecords(home.ports, subject, home.today());
const pageOf = async (subject, options = {}) => writeStatement(home.ports, await recordsOf(subject), options);
const seriesOf = async (id) => ({ seriesId: (await home.bill(id)).seriesId });

/** The text of each element of that name, with its parts between bars. */
function textsOf(html, tag = 'tr') {
  return [...html.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}>`, 'gs'))].map(([, inner]) =>
    inner
      .replace(/<\/?bdi>/g, '')
      .split(/ ?<[^>]*>/)
      .filter(Boolean)
      .join(' | ')
      .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
  );
}

describe('the statement of a bill', () => {
  it('lists its payments by date with method, reference and balance, and leaves out notes', async () => {
    const billId = await home.add({ amount: 90000, dueDate: '2027-01-05', notes: 'private' });
    await home.pay(billId, 25000, { method: 'cash', notes: 'private' });
    await home.pay(billId, 50000, { paidOn: '2026-12-30', method: 'bank_transfer', reference: 'FLAT 4' });
    const page = await pageOf({ billId });
    expect(textsOf(page)).toEqual([
      'Date | Description | Method | Reference | Billed | Paid | Balance',
      'Jan 5, 2027 | Rent | $150.00 overdue | $900.00 | $900.00',
      'Dec 30, 2026 | Payment | Bank transfer | FLAT 4 | $500.00 | $400.00',
      'Jan 7, 2027 | Payment | Cash | $250.00 | $150.00',
      'Total | $900.00 | $750.00 | $150.00',
    ]);
    expect(page).not.toContain('private');
  });

  it('shows each instalment, and only the late ones as overdue', async () => {
    const { Dentist: billId } = await enterHousehold(home);
    await home.pay(billId, 15000);
    await home.travelTo('2027-02-20');
    const page = await pageOf({ billId });
    expect(textsOf(page, 'dd')).toEqual(['$1,800.00 | 1 bill', '$150.00 | 1 payment', '$1,650.00 | $150.00 overdue']);
    expect(textsOf(page).slice(5, 8)).toEqual([
      'Jan 10, 2027 | Paid | $150.00 | $0.00',
      'Feb 10, 2027 | Overdue | $150.00 | $150.00',
      'Mar 10, 2027 | Unpaid | $150.00 | $150.00',
    ]);
  });

  it('has nothing to state once the bill is gone', async () => {
    expect((await recordsOf({ billId: 'gone' })).currencies).toEqual([]);
  });
});

describe('the statement of a series', () => {
  it('runs its balance over every bill, and lets no overpayment offset another', async () => {
    const id = await home.add({ amount: 90000, dueDate: '2027-01-10', recurrence: 'monthly' });
    await home.pay(id, 95000, { surplus: 'overpay' });
    await home.pay((await home.bill(id)).nextBillId, 10000);
    await home.travelTo('2027-03-05');
    const page = await pageOf(await seriesOf(id));
    expect(textsOf(page).slice(1)).toEqual([
      'Jan 10, 2027 | Rent | $900.00 | $900.00',
      'Jan 7, 2027 | Payment | Overpaid by $50.00 | Card | $950.00 | $0.00',
      'Feb 10, 2027 | Rent | $800.00 overdue | $900.00 | $900.00',
      'Jan 7, 2027 | Payment | Card | $100.00 | $800.00',
      'Mar 10, 2027 | Rent | Not due yet | $900.00 | $1,700.00',
      'Total | $2,700.00 | $1,050.00 | $1,700.00',
    ]);
    expect(textsOf(page, 'dd').slice(1)).toEqual([
      '$1,050.00 | 2 payments · Overpaid by $50.00',
      '$1,700.00 | $800.00 overdue',
    ]);
  });

  it('brings an older debt forward into the chosen year', async () => {
    const id = await home.add({ amount: 90000, dueDate: '2026-12-10', recurrence: 'monthly' });
    await home.pay(id, 89500);
    expect(textsOf(await pageOf({ ...(await seriesOf(id)), year: 2027 })).slice(1)).toEqual([
      'Left on earlier bills | $5.00',
      'Jan 10, 2027 | Rent | Not due yet | $900.00 | $905.00',
      'Total | $900.00 | $0.00 | $905.00',
    ]);
  });

  it('marks estimates and automatic payments, and says what the marks mean', async () => {
    const id = await home.add({ dueDate: '2027-01-10', recurrence: 'monthly', autopay: true, amountVaries: true });
    await home.travelTo('2027-02-11');
    const page = await pageOf(await seriesOf(id));
    expect(textsOf(page).slice(3, 5)).toEqual([
      'Feb 10, 2027 | Rent | Estimate | $120.00 | $120.00',
      'Feb 10, 2027 | Payment | Automatic · Estimate | Direct debit | $120.00 | $0.00',
    ]);
    expect(textsOf(page, 'footer')[0]).toMatch(/^Automatic: .* \| Estimate: /);
  });
});

describe('the statement of payments', () => {
  it('totals what autopay recorded for the sample household', async () => {
    await enterHousehold(home);
    await home.travelTo('2027-03-20');
    expect(textsOf(await pageOf({ filter: ALL_TIME }), 'dd')).toEqual(Array(2).fill('$3,705.97 | 29 payments'));
  });

  it('names its filter, and runs a total for each currency', async () => {
    const [rent, flat] = [await home.add(), await home.add({ title: 'Flat', company: 'Alder', currency: 'EUR' })];
    await home.pay(rent, 2000, { method: 'cash' });
    await home.pay(rent, 3000);
    await home.pay(flat, 12000);
    await home.pay(rent, 7000);
    const page = await pageOf({ filter: { from: '2027-01-01', to: '2027-12-31', method: 'card' } });
    expect(textsOf(page, 'header')[0]).toContain('Payments | 2027 · Card');
    expect(textsOf(page).filter((row) => !row.startsWith('Date'))).toEqual([
      'Jan 7, 2027 | Rent | Left $70.00 to pay | Card | $30.00 | $30.00',
      'Jan 7, 2027 | Rent | Card | $70.00 | $100.00',
      'Total | $100.00',
      'Jan 7, 2027 | Flat | Alder | Card | €120.00 | €120.00',
      'Total | €120.00',
    ]);
  });

  it('refuses more than 5,000 lines without reading them', async () => {
    await home.restore(
      backupOf([{ title: 'Tab', amount: 9000, dueDate: '2027-01-01', paid: Array(5001).fill([1, '2027-01-01']) }]),
    );
    expect((await recordsOf({ filter: ALL_TIME })).lines).toEqual([]);
    await expect(pageOf({ filter: ALL_TIME })).rejects.toRefuse(/5,001 lines, and a statement holds 5,000/);
  });
});

it('keeps users’ text as text, in the page and in the file’s name', async () => {
  const text = `</title><b a="'">&lt; {{day}} $& ../x`;
  const billId = await home.add({ title: text, company: `${text}1`, category: `${text}2` });
  await home.pay(billId, 100, { reference: `${text}3` });
  await home.pay(await home.add(), 100);
  for (const subject of [{ billId }, { filter: ALL_TIME }]) {
    const page = await pageOf(subject);
    expect(page).not.toContain('<b a=');
    for (const ending of [' |', '1', '2', '3']) expect(textsOf(page, 'body')[0]).toContain(text + ending);
  }
  expect(textsOf(await pageOf({ billId }), 'title')).toEqual([`Statement: ${text}`]);
  expect(statementFileName(await recordsOf({ billId }))).toBe('statement-title-b-a-lt-day-2027-01-07.pdf');
});

describe('receipt photos', () => {
  const attach = (billId, added) => home.pay(billId, 100, { receipts: { added, removedIds: [] } });
  beforeEach(() => {
    home.ports.receipts.uriOf = async (name) => name;
  });

  it('are shown only on request, one decoded at a time, and one that cannot be shown is named', async () => {
    const billId = await home.add();
    await attach(billId, [RECEIPT, { ...RECEIPT, mimeType: 'application/pdf' }]);
    await attach(billId, [{ ...RECEIPT, mimeType: 'image/heic' }, RECEIPT]);
    const steps = [];
    async function shrinkPhoto(uri) {
      steps.push('start');
      await new Promise(setImmediate);
      steps.push('end');
      if (uri.endsWith('.heic')) throw new Error('Cannot decode');
      return 'c21hbGw=';
    }
    expect(await pageOf({ billId }, { printer: { shrinkPhoto } })).not.toContain('Receipt');

    const page = await pageOf({ billId }, { printer: { shrinkPhoto }, withPhotos: true });
    expect(steps.join()).toBe('start,end,start,end,start,end');
    expect(page.match(/base64,c21hbGw=/g)).toHaveLength(2);
    expect(textsOf(page)[3]).toContain('Receipt 3 · Receipt 4');
    expect(textsOf(page, 'figure').slice(1, 3)).toEqual([
      'Receipt 2: $1.00 on Jan 7, 2027, Rent | This receipt is a PDF of its own and is not shown here.',
      'Receipt 3: $1.00 on Jan 7, 2027, Rent | This photo is missing or could not be read.',
    ]);
  });

  it('are refused past 60, which leaves the statement without them', async () => {
    const billId = await home.add();
    for (let payment = 0; payment < 13; payment += 1) await attach(billId, Array(5).fill(RECEIPT));
    await expect(pageOf({ billId }, { withPhotos: true })).rejects.toRefuse(/65 photos, and a statement holds 60/);
    expect(textsOf(await pageOf({ billId }))).toHaveLength(16);
  });
});
