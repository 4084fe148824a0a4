import { flip, launch, sees, select, settingsPage, stored, tap, type, user } from './phone';

test('a sheet goes through columns, questions, a correction and the preview, and is undone', async () => {
  await launch();
  await settingsPage('Data');
  user.picks = { 'sheet.csv': 'Name,Cost,Due,Repeats\nBins,57,10/09/2026,bimonthly\nPower,varies,01/02/2027,\n' };
  await tap(/^Import CSV/);
  await select('“bimonthly” means', 'Every 2 months');
  await tap('Continue');
  await tap(/^Month first/);
  await tap('Start from the next due date', 'radio');
  await tap('Continue');
  await tap(/^Power, Row 3/);
  await type('Cost', '90');
  await tap('Use this row');
  await flip('Mark 1 past bill as paid');
  await tap('Import');
  sees('Import finished.');
  expect(stored('SELECT title, due_date, status FROM bills ORDER BY title')).toEqual([
    { title: 'Bins', due_date: '2027-02-09', status: 'unpaid' },
    { title: 'Power', due_date: '2027-01-02', status: 'paid' },
  ]);
  await tap('Undo');
  expect(stored('SELECT * FROM bills')).toEqual([]);
});
