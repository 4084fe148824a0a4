import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { Refusal } from '../domain/problems';
import { readCsvFiles } from './csv';

async function read(content, choices) {
  const home = await openHome();
  const report = await home.importCsv(content, choices);
  const bills = (await home.bills()).map(({ title, amount, currency, dueDate, recurrence }) =>
    [title, amount, currency, dueDate, recurrence].join(' '),
  );
  return { bills, skipped: report.skipped.map(({ row, reason }) => `${row}: ${reason}`), report };
}

const column = (name, values) => {
  const row = (value) => (name === 'amount' ? `Bill;${value};2027-01-31` : `Bill;5;${value}`);
  return `title;amount;dueDate\n${values.map(row).join('\n')}`;
};

describe('the same two bills, as people save them', () => {
  it.each([
    [
      'clean',
      'title,amount,currency,dueDate,recurrence\nRent,1250.50,EUR,2027-01-31,monthly\nStrom Müller,84.20,EUR,2027-12-02,none\n',
    ],
    [
      'German Excel',
      '\ufeffHaushalt, 2027;;;;\r\n;;;;\r\nTitle;Amount;Currency;Due Date;Frequency\r\nRent;1.250,50;eur;31.01.2027;Monthly\r\nStrom Müller;84,2;EUR;2.12.2027;\r\n;;;;\r\n',
    ],
    [
      'a sep line',
      'sep=;\nname;price;next due;frequency\nRent;1 250,50 €;31/01/2027;every month\nStrom Müller;84,20 €;02/12/2027;One-time',
    ],
    [
      'tabs and CR',
      'DUE_DATE\t COST (EUR) \tBill\tRepeats\tColour\r1/31/27\t"1,250.50"\t Rent \tMONTHLY\tred\r12/2/27\t84.2\tStrom Müller\t-\tblue',
    ],
    [
      'month names',
      'Description,Amount,Next Payment,Recurrence\nRent,"€1,250.50","Sunday, January 31st, 2027",monthly\nStrom Müller,EUR 84.20,02-Dec-27,',
    ],
    [
      'times of day',
      '"title";"amount";"dueDate";"recurrence"\n"Rent";"€1250.5";"2027-01-31T23:30:00-08:00";"monthly"\n"Strom Müller";"€84.2";"2027/12/02 00:00";"none"',
    ],
    [
      'other scripts',
      'title,amount,currency,dueDate,recurrence\nRent,１２５０．５０,ＥＵＲ,2027年1月31日,monthly\nStrom Müller,٨٤٫٢,EUR,20271202,',
    ],
  ])('%s', async (_, content) => {
    expect(await read(content)).toMatchObject({
      bills: ['Rent 125050 EUR 2027-01-31 monthly', 'Strom Müller 8420 EUR 2027-12-02 none'],
      skipped: [],
    });
  });
});

describe('conventions', () => {
  it.each([
    [
      ['1.250', '84,20'],
      [125000, 8420],
    ],
    [
      ['1,250', '84.20'],
      [125000, 8420],
    ],
    [['1,250'], [125000]],
    [
      ['1.250', '1.250.000'],
      [125000, 125000000],
    ],
    [['1.250'], []],
    [['1,250', '84,20'], [8420]],
    [
      ['1,250', '1.50', '2,50'],
      [150, 250],
    ],
  ])('read the amounts %j as %j and skip the rest', async (values, cents) => {
    const { bills, skipped } = await read(column('amount', values));
    expect(bills.map((bill) => Number(bill.split(' ')[1]))).toEqual(cents);
    expect(skipped).toEqual(Array(values.length - cents.length).fill(expect.stringMatching(/could be thousands/)));
  });

  it.each([
    [['03/04/2027', '13/04/2027'], '2027-04-03'],
    [['03/04/2027', '04/13/2027'], '2027-03-04'],
    [['03.04.2027'], '2027-04-03'],
    [['03/03/2027'], '2027-03-03'],
  ])('read the first of %j as %s', async (values, day) => {
    expect((await read(column('date', values))).bills[0]).toContain(day);
  });

  it.each([
    [['03/04/2027', '05/06/2027']],
    [['03-04-2027', '31/02/2027']],
    [['03/04/2027', '13/04/2027', '04/13/2027']],
    [['03.04.2027', '04.13.2027']],
  ])('ask about %j', async (values) => {
    await expect(read(column('date', values))).rejects.toRefuse(/day or the month come first/);
    expect((await read(column('date', values), { dateOrders: { 0: 'monthFirst' } })).bills[0]).toContain('2027-03-04');
  });
});

it('skips each bad row with its number and reason, and takes the rest', async () => {
  const rows = [
    ['a,Total,5,2027-01-31,,'],
    ['b,,5,2027-01-31,,', /Title: Enter a title/],
    ['c,X,5.005,2027-01-31,,', /Amount: .*decimal places/],
    ['d,X,-5,2027-01-31,,', /greater than 0/],
    ['e,X,5,2027-02-30,,', /“2027-02-30” is not a real date/],
    ['f,X,5,,,', /Due date: It is empty/],
    ['g,X,5,46418,,', /day number/],
    ['h,X,5,2027-01-31,,Weekly', /“Weekly” is not supported/],
    ['i,X,5,2027-01-31,,bi-monthly', /not supported/],
    ['j,X,5,2027-01-31,XYZ,', /not a known three-letter code/],
    ['k,X,€5,2027-01-31,USD,', /different currencies/],
    ['l,X,5 kr,2027-01-31,,', /could mean SEK, NOK/],
    ['m,X,1,250.00,2027-01-31,USD,none', /more cells than the header/],
    ['a,X,5,2027-01-31,,', /already used in row 2/],
    ['id,title,amount,dueDate,currency,recurrence', /repeat of the header/],
    [',Total:,60,,,', /totals row/],
  ];
  const { bills, report } = await read(
    `id,title,amount,dueDate,currency,recurrence\n${rows.map(([row]) => row).join('\n')}`,
  );
  expect(bills).toEqual(['Total 500 USD 2027-01-31 none']);
  expect(report).toMatchObject({
    rowCount: rows.length,
    skipped: rows.slice(1).map(([, reason], index) => ({ row: index + 3, reason: expect.stringMatching(reason) })),
  });
});

it('says which columns it ignored', async () => {
  expect((await read('title,Paid,amount,dueDate,\nX,YES,5,2027-01-31,')).report.ignoredColumns).toEqual(['Paid']);
});

describe('a file that cannot be read', () => {
  it.each([
    ['empty', '\ufeff \n', /is empty/],
    ['a workbook', Uint8Array.of(80, 75, 3, 4, 20, 0), /spreadsheet workbook/],
    ['Windows-1252', Buffer.from('title,amount,dueDate\nMüller,5,2027-01-01', 'latin1'), /Save it as “CSV UTF-8”/],
    ['UTF-16', Buffer.from('title,amount,dueDate', 'utf16le'), /Save it as “CSV UTF-8”/],
    ['a backup', '{"version":1}', /JSON backup/],
    ['without a header', 'Rent,5,2027-01-01', /no header row/],
    ['without due dates', 'title,amount\nRent,5', /lacks the required column dueDate/],
    ['payments without bill ids', 'amount,paidOn,method\n5,2027-01-01,cash', /lacks the required column billId/],
    ['with two amount columns', 'title,amount,Amount,dueDate', /two columns named “amount”/],
    ['past the row limit', `title,amount,dueDate\n${'a\n'.repeat(200_001)}`, /limit of 200,000 rows/],
    ['past the column limit', ','.repeat(1e6), /16,384 columns/],
  ])('%s names the cause', async (_, content, cause) => {
    await expect(read([content])).rejects.toRefuse(cause);
  });

  it('over 50 MB is refused before any file is read', async () => {
    await expect(
      readCsvFiles([
        { name: 'a.csv', sizeBytes: 1 },
        { name: 'b.csv', sizeBytes: 50 * 2 ** 20 + 1 },
      ]),
    ).rejects.toRefuse(/“b.csv” is larger than the limit of 50 MB/);
  });
});

it('imports or refuses any bytes, and never crashes', async () => {
  const home = await openHome();
  const piece = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\t',
      '\n',
      '\r',
      '5',
      '.',
      '/',
      '2027-01-31',
      '1/2/27',
      'monthly',
      '\0',
      "'=",
      '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const headed = fc
    .tuple(
      fc.constantFrom('title,amount,dueDate,category,id\nA,5,2027-01-31,', 'billId,amount,paidOn\n', ''),
      fc.string({ unit: piece, maxLength: 40 }),
    )
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array({ maxLength: 200 }), headed, headed), async (content) => {
      const outcome = await home.importCsv([content]).catch((error) => error);
      expect(outcome instanceof Refusal || outcome.rowCount >= 0, String(outcome)).toBe(true);
    }),
    { numRuns: 600 },
  );
});
