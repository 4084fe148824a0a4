import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { Refusal } from '../domain/problems';
import { ignoredHeadings } from '../formats/csv/sheet';
import { readCsvFiles } from './csv';

async function read(content, choices) {
  const home = await openHome({ today: '2027-01-07' });
  const report = await home.importCsv(content, choices);
  const bills = (await home.bills()).map(({ title, amount, currency, dueDate, recurrence }) =>
    [title, amount, currency, dueDate, recurrence].join(' '),
  );
  return { bills, skipped: report.skipped.map(({ row, reason }) => `${row}: ${reason}`), report, home };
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

describe('headings', () => {
  it.each([
    'Bezeichnung;Betrag;Faellig am',
    'Concepto;Importe;Fecha de vencimiento',
    'Libellé;Montant;Échéance',
    'Conta;Valor da conta;Vencimento',
    'Bolletta;Importo;Scadenza',
    'Omschrijving;Factuurbedrag;Vervaldatum',
    'サービス名;料金;次回支払日',
    '名称;金额;到期日',
    'subscriptionName;subscription_cost;nextRenewalDate',
    'Provider;Bill;Payment Due Date',
    'Counterparty;Amount;Due',
  ])('%s', async (header) => {
    expect((await read(`${header}\nGas;61.40;2027-02-15`)).bills).toEqual(['Gas 6140 USD 2027-02-15 none']);
  });

  it.each([
    'Created,Start Date,Date,Renewal Date\n2026-01-01,2026-01-02,2026-01-03,2027-02-15',
    'Date Added,Last Paid,Date\n2026-01-01,2026-01-02,2027-02-15',
    'Day,Month,Year\n15,2,2027',
    'Month,Due Day\nFebruary 2027,15th',
  ])('give the due date in %j', async (dates) => {
    const { bills, report } = await read(dates.replace('\n', ',Name,Cost\n') + ',Gas,5');
    expect([bills, report.paymentTally.created]).toEqual([['Gas 500 USD 2027-02-15 none'], 0]);
  });

  it.each([
    ['Cost (€/month)', '5', 'EUR monthly'],
    ['Amount (in EUR)', '5', 'EUR none'],
    ['annual_price_gbp', '5', 'GBP yearly'],
    ['Amount (CAD)', '$5', 'CAD none'],
    ['Amount (CAD)', '€5', 'EUR none'],
    ['Amount this month', '5', 'USD none'],
    ['Price', '£5 per week', 'GBP weekly'],
    ['Price', 'Rs. 5/-', 'INR none'],
  ])('%s over %s means %s', async (heading, cell, meaning) => {
    const { bills } = await read(`Name,${heading},Due\nGym,${cell},2027-02-15`);
    expect(bills).toEqual([`Gym 500 ${meaning.replace(' ', ' 2027-02-15 ')}`]);
  });
});

describe('values', () => {
  it.each([
    '84.19999999999999',
    '84,20000000000002',
    '8.42E+01',
    '84.2000',
    '८४.२०',
    '৮৪.২',
    '-84.20',
    '($84.20)',
    '84,20-',
    '$ (84.20)',
    'Varies (~$84.20)',
  ])('%s is 84.20', async (cell) => {
    expect((await read(column('amount', [cell]))).bills).toEqual(['Bill 8420 USD 2027-01-31 none']);
  });

  it.each([
    '46451',
    '5. März 2027',
    'Mar 5TH',
    '5 de marzo de 2027',
    'ven. 5 mars 2027',
    '5 mrt 27',
    '2027-Mar-05',
    'Fr, 05.03.2027',
    '5.3.',
    '3月5日',
    '२०२७-०३-०५',
    'Fri Mar 05 2027 00:00:00 GMT+0100 (CET)',
  ])('%s is 5 March 2027', async (cell) => {
    expect((await read(column('date', [cell]))).bills).toEqual(['Bill 500 USD 2027-03-05 none']);
  });

  it('a date without a year is the nearest, and the preview says so', async () => {
    const { report } = await read(column('date', ['Dec 28']));
    expect(report.sheets[0].dates[0].yearless).toEqual({ typed: 'Dec 28', day: '2026-12-28' });
  });

  it('the title is a column that most rows fill, and a frequency in months is a schedule', async () => {
    const { bills } = await read(
      'providerName,description,amount,frequencyMonths,nextDate\n,Flat,5,1,2027-02-01\n,Club,6,3,2027-02-02\nAlder,Gas,7,0,2027-02-03',
    );
    expect(bills).toEqual([
      'Flat 500 USD 2027-02-01 monthly',
      'Club 600 USD 2027-02-02 every 3 months',
      'Gas 700 USD 2027-02-03 none',
    ]);
  });

  it('an expiry beside a schedule is the end where only some rows have one, and otherwise asked about', async () => {
    const file = 'Name,Cost,Cycle,Start Date,Expiry Date\nCar,5,yearly,2027-03-15,2031-03-15';
    const { bills, home } = await read(`${file}\nTV,6,monthly,2027-02-01,`);
    expect(bills).toEqual(['TV 600 USD 2027-02-01 monthly', 'Car 500 USD 2027-03-15 yearly']);
    expect(await home.series()).toContainEqual(expect.objectContaining({ title: 'Car', endDate: '2031-03-15' }));
    expect((await home.preview(file)).outcome.kind).toBe('layout');
  });

  it('a title that only mentions payday is no income', async () => {
    const { bills, skipped } = await read(
      'Name,Cost,Due\nFuel until payday,5,2027-02-01\nSalary after tax,6,2027-02-01',
    );
    expect([bills, skipped]).toEqual([['Fuel until payday 500 USD 2027-02-01 none'], ['3: Income, not a bill.']]);
  });

  it('an instalment is the amount, rather than the whole purchase or its discount', async () => {
    const { home } = await read(
      'Nome,Valor total,Valor desconto,Valor parcela,Vencimento,Quitado\nSofá,900,10,300,2027-02-01,S',
    );
    expect(await home.bills()).toMatchObject([{ amount: 30000, status: 'paid' }]);
  });

  it.each([
    ['D', 'R', 1],
    ['E', 'I', 1],
    ['A', 'E', 1],
    ['O', 'R', 0],
  ])('beside the type %s, the type %s makes %i rows income', async (first, second, count) => {
    const { skipped } = await read(`Type,Name,Cost,Due\n${first},Flat,5,2027-02-01\n${second},Lessons,6,2027-02-02`);
    expect(skipped).toEqual(Array(count).fill('3: Income, not a bill.'));
  });

  it('a row may fill either a column of dates or one of days', async () => {
    const { bills } = await read('name,amount,dueDay,dueDate\nGas,5,15,\nVet,6,,2027-02-03\nTax,7,9,2027-03-09');
    expect(bills).toEqual([
      'Gas 500 USD 2027-01-15 monthly',
      'Vet 600 USD 2027-02-03 none',
      'Tax 700 USD 2027-03-09 none',
    ]);
  });

  it('"recurring" is monthly beside a day alone, and is asked about beside a date', async () => {
    const { bills, home } = await read('Name,Amount,Due,Recurring\nGas,5,15,TRUE\nVet,6,20,FALSE');
    expect(bills).toEqual(['Gas 500 USD 2027-01-15 monthly', 'Vet 600 USD 2027-01-20 none']);
    await expect(home.importCsv('Name,Amount,Due,Recurring\nTax,5,2027-01-15,TRUE')).rejects.toRefuse(/“TRUE”/);
  });

  it('a start date that is past makes no overdue bill, unless the user says that it is owed', async () => {
    const file = 'Name,Price,Cycle,Start Date\nCloud,20,yearly,2026-03-05\nGym,30,monthly,2026-12-31';
    const { bills, home, report } = await read(file);
    expect(bills).toEqual(['Gym 3000 USD 2027-01-31 monthly', 'Cloud 2000 USD 2027-03-05 yearly']);
    expect(report.maybePaid).toBe(0);
    expect(await home.importCsv(file)).toMatchObject({ newBills: [], updates: [] });
    expect((await read(file, { passed: 'owed' })).bills).toEqual([
      'Cloud 2000 USD 2026-03-05 yearly',
      'Gym 3000 USD 2026-12-31 monthly',
    ]);
  });

  it('a day alone is monthly from today on, or this month’s where the row says paid or unpaid', async () => {
    const { bills, home } = await read(
      'Bill,Amount,Due Day,Paid\nA,1,3rd,\nB,1,7,\nC,1,3,no\nD,1,31,yes\nE,1,1st & 15th,',
    );
    expect(bills.map((bill) => bill.replace(' 100 USD 2027-', ' '))).toEqual([
      'C 01-03 monthly',
      'B 01-07 monthly',
      'E 01-15 monthly on 1 and 15',
      'D 01-31 monthly',
      'A 02-03 monthly',
      'D 02-28 monthly',
    ]);
    expect((await home.series())[3]).toMatchObject({ title: 'D', nextPeriod: '2027-03-31' });
  });

  it('the only sign in a column holds for all of it', async () => {
    expect((await read(column('amount', ['£9', '9']))).bills).toEqual(Array(2).fill('Bill 900 GBP 2027-01-31 none'));
  });

  it('three decimals are not thousands in a currency that has them', async () => {
    const { bills, skipped } = await read(
      'title;amount;currency;dueDate\nA;7,250;TND;2027-02-01\nB;7,255;TND;2027-02-01',
    );
    expect([bills, skipped]).toEqual([['A 725 TND 2027-02-01 none'], [expect.stringMatching(/decimal places/)]]);
  });

  it.each([
    ['dateOrder', column('date', ['27-04-16']), 'yearFirst', 'Bill 500 USD 2027-04-16 none'],
    ['threeFigures', column('amount', ['15.000', '18.500']), 'thousands', 'Bill 1500000 USD 2027-01-31 none'],
    ['threeFigures', column('amount', ['15.000', '18.500']), 'decimals', 'Bill 1850 USD 2027-01-31 none'],
    ['currency', column('amount', ['5 kr']), 'NOK', 'Bill 500 NOK 2027-01-31 none'],
    [
      'encoding',
      Buffer.from('title;amount;dueDate\nBär;5 \x80;31.1.2027', 'latin1'),
      'windows-1252',
      'Bär 500 EUR 2027-01-31 none',
    ],
  ])('asks for the %s, and takes the answer', async (kind, content, answer, bill) => {
    const { outcome } = await (await openHome()).preview([content]);
    expect([outcome.kind, outcome.options.map(({ value }) => value)]).toEqual([kind, expect.arrayContaining([answer])]);
    expect((await read([content], { [kind]: answer })).bills).toContain(bill);
  });

  it.each(['Paid (half)', 'Paid - $20', 'Paid: no', 'TRUE'])('asks what the status %s means', async (status) => {
    await expect(read(`Bill,Amount,Due,Status\nA,50,2027-02-01,${status}`)).rejects.toRefuse(/does not know what/);
  });

  it('a last payment starts the series where there is no due date', async () => {
    const { bills } = await read('Name,Price,Currency,Months Between Payments,Last Paid\nA,5,$ (CAD),3,2026-12-01');
    expect(bills).toEqual(['A 500 CAD 2026-12-01 every 3 months', 'A 500 CAD 2027-03-01 every 3 months']);
  });

  it('obeys a UTF-16 byte-order mark', async () => {
    const content = Buffer.from('\ufefftitle|amount|dueDate\nBär|5|2027-01-31', 'utf16le');
    expect((await read([content])).bills).toEqual(['Bär 500 USD 2027-01-31 none']);
  });

  it('takes over autopay, an end date and a number of payments', async () => {
    const { home } = await read(
      'Bill,Monthly Cost,Due,Auto Pay,End Date,Number of Payments\nA,1,2027-02-01,Yes,2027-06-01,\nB,1,2027-02-01,No,ongoing,12',
    );
    expect(await home.series()).toMatchObject([
      { autopay: true, endDate: '2027-06-01', endCount: null },
      { autopay: false, endDate: null, endCount: 12 },
    ]);
  });

  it.each([
    ['Paid,2026-12-14,', [[5000, '2026-12-14']]],
    ['PAID - for December,,', [[5000, '2026-12-15']]],
    ['Paid,,', [[5000, '2026-12-15']]],
    ['Paid,2027-03-01,', [[5000, '2027-01-07']]],
    [',2026-12-14,', [[5000, '2026-12-14']]],
    ['Partial,,20', [[2000, '2026-12-15']]],
    ['Unpaid,2026-12-14,0', []],
    [',2027-03-01,', []],
  ])('a bill with the status, date paid and amount paid %s gets the payments %j, once', async (cells, payments) => {
    const sheet = `Bill ID,Bill,Amount,Due Date,Status,Date Paid,Amount Paid\n7,Oil,50,2026-12-15,${cells}`;
    const { home } = await read(sheet);
    expect((await home.importCsv(sheet)).billTally).toEqual({ created: 0, updated: 0, unchanged: 1 });
    expect((await home.household()).payments.map(({ amount, paidOn }) => [amount, paidOn])).toEqual(payments);
  });
});

describe('rows that are not bills', () => {
  it.each([
    ['Total,40,2027-03-01,,', /totals row/],
    ['Total monthly bills,99,2027-03-01,,', /totals row/],
    ['Housing total,40,2027-03-01,,', /totals row/],
    [',40,,,', /totals row/],
    ['Acme,2000,2027-03-01,Income,', /Income/],
    ['Acme,2000,2027-03-01,Credit,', /Income/],
    ['Paycheck 2,2000,2027-03-01,,', /Income/],
    ['Gym,20,2027-03-01,,Cancelled', /cancelled or inactive/],
  ])('%s', async (row, reason) => {
    const { bills, skipped } = await read(
      `Name,Amount,Due,Type,Status\nTotal Wine,10,2027-03-01,Expense,\nIncome tax,30,2027-03-01,Expense,Active\n${row}`,
    );
    expect([bills.length, skipped]).toEqual([2, [expect.stringMatching(reason)]]);
  });

  it.each([
    'Name,Amount,Date\nAcme,2000,2027-03-01\nA,-1,2027-03-01\nB,(1.00),2027-03-01',
    'Name,Amount,Date\nINCOME,,\nAcme,2000,2027-03-01\nBILLS,,\nA,1,2027-03-01\nB,1,2027-03-01',
    'Name,Amount,Date\nA,1,2027-03-01\nB,1,2027-03-01\nAcme,20,2027-03-01\nLodger,5,2027-03-01\nTotal income,25,',
    'Bill,Amount,Date\nA,1,2027-03-01\nB,1,2027-03-01\n\nIncome,Amount,Date\nAcme,2000,2027-03-01',
  ])('income is told by its sign or its place in %j', async (sheet) => {
    expect((await read(sheet)).bills).toEqual(['A 100 USD 2027-03-01 none', 'B 100 USD 2027-03-01 none']);
  });

  it('wages that the sheet calls an expense are a bill', async () => {
    expect((await read('Name,Amount,Due,Type\nNanny wages,9,2027-03-01,Expense')).bills).toHaveLength(1);
  });

  it.each(['2,400.00', '84,20', '2,400,'])('an unquoted %s is not read as its first part', async (amount) => {
    const { bills, skipped } = await read(`title,dueDate,amount,notes\nFlat,2027-03-01,${amount}`);
    expect([bills, skipped]).toEqual([[], [expect.stringMatching(/comma/)]]);
  });
});

describe('other programs’ exports', () => {
  it('Wallos', async () => {
    const { bills, report } = await read(
      `Name,Payment Cycle,Next Payment,Renewal,Category,Payment Method,Paid By,Price,Notes,URL,State,Notifications,Cancellation Date,Active
Radio,Every 2 Weeks,2027-01-19,Automatic,Music,PayPal,Sam,€4.5,,,Enabled,Disabled,,Yes
Paper,Yearly,2026-05-01,Manual,News,Cash,Sam,€30,,,Disabled,Enabled,,No`,
    );
    expect([bills, report.paymentTally.created]).toEqual([['Radio 450 EUR 2027-01-19 every 2 weeks'], 0]);
  });

  it('a bills file with deposits and archived rows, beside its payments file', async () => {
    const { bills, home } = await read([
      `Name,Type,Amount,Next Due,Frequency,Account,Category,Notes,Auto-pay,Archived
Flat,Expense,"$1,200.00","Jan 15, 2027","Monthly (1, 15)",Checking,Housing,,Yes,No
Power,Expense,Varies (~$96.40),"Jan 18, 2027",Quarterly,,,,No,No
Acme,Deposit,"$2,100.00","Jan 15, 2027",Bi-weekly,,,,No,No
Old gym,Expense,$20.00,"May 1, 2026",One-time,,,,No,Yes`,
      'Bill Name,Payment Date,Amount\nFlat,"Jan 1, 2027","$1,200.00"',
    ]);
    expect(bills).toEqual([
      'Flat 120000 USD 2027-01-01 none',
      'Flat 120000 USD 2027-01-15 monthly on 1 and 15',
      'Power 9640 USD 2027-01-18 every 3 months',
    ]);
    expect(await home.bills()).toMatchObject([{ status: 'paid' }, { autopay: true }, { isEstimate: true }]);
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
    [['15-03-27'], '2027-03-15'],
    [['31/01/27'], '2027-01-31'],
    [['2/6/27', '3/7/27', '12/15/27'], '2027-02-06'],
  ])('read the first of %j as %s', async (values, day) => {
    expect((await read(column('date', values))).bills[0]).toContain(day);
  });

  it.each([
    [['03/04/2027', '05/06/2027']],
    [['03-04-2027', '31/02/2027']],
    [['03/04/2027', '13/04/2027', '04/13/2027']],
    [['03.04.2027', '04.13.2027']],
    [['03/04/2027', '03/05/2027', '03/06/2027', '20/07/2027']],
    [['3/4']],
  ])('ask about %j', async (values) => {
    await expect(read(column('date', values))).rejects.toRefuse(/Which comes first/);
    expect((await read(column('date', values), { dateOrder: 'monthFirst' })).bills[0]).toContain('2027-03-04');
  });
});

it('skips each bad row with its number and reason, and takes the rest', async () => {
  const rows = [
    ['a,Total,5,2027-01-31,USD,'],
    ['b,,5,2027-01-31,,', /Title: Enter a title/],
    ['c,X,5.005,2027-01-31,,', /Amount: .*decimal places/],
    ['d,X,-5,2027-01-31,,', /greater than 0/],
    ['e,X,5,2027-02-30,,', /“2027-02-30” is not a real date/],
    ['f,X,5,,,', /Due date: It is empty/],
    ['j,X,5,2027-01-31,XYZ,', /not a known three-letter code/],
    ['k,X,€5,2027-01-31,USD,', /different currencies/],
    ['m,X,1,250.00,2027-01-31,USD,none', /comma in “1,250.00”/],
    ['n,X,5,2027-01-31,,,stray', /more cells than the header/],
    ['o,X,varies,2027-01-31,,', /Type an estimate/],
    ['p,X,5,Jan-27,,', /not a real date/],
    ['q,X,5,15th,,yearly', /does not say when/],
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
  expect(
    (await read('title,Colour,amount,dueDate,\nX,red,5,2027-01-31,')).report.sheets.map(({ sheet }) =>
      ignoredHeadings(sheet),
    ),
  ).toEqual([['Colour']]);
});

describe('a file that cannot be read', () => {
  it.each([
    ['empty', '\ufeff \n', /is empty/],
    ['a workbook', Uint8Array.of(80, 75, 3, 4, 20, 0), /spreadsheet workbook/],
    ['Windows-1252', Buffer.from('title,amount,dueDate\nMüller,5,2027-01-01', 'latin1'), /Which encoding/],
    ['UTF-16', Buffer.from('title,amount,dueDate', 'utf16le'), /Which encoding/],
    ['a backup', '{"version":1}', /JSON backup/],
    ['without a header', 'Rent,5,2027-01-01', /no header row/],
    ['without due dates', 'title,amount\nRent,5', /no column .* for: Due date/],
    ['payments without bill ids', 'amount,paidOn,method\n5,2027-01-01,cash', /no column .* for: Title/],
    ['with two amount columns', 'title,amount,Amount,dueDate', /stand twice/],
    ['with two likely amount columns', 'title,amount min,amount max,dueDate\nA,4,9,2027-02-01', /stand twice/],
    ['past the row limit', `title,amount,dueDate\n${'a\n'.repeat(200_001)}`, /limit of 200,000 rows/],
    ['past the limit on values', `title,amount,dueDate\nA,"${'""'.repeat(20_001)}",`, /Row 2 .* 20,000 characters/],
    ['a picture', Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 1), /not a text file/],
    ['prose', 'Pay the rent', /has no columns/],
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
    { numRuns: 400, seed: 7 },
  );
});
