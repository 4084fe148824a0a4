import { BUILT_IN_CATEGORIES, defaultSettings } from '../../src/domain/defaults';

const AT = '2027-01-01T12:00:00.000Z';

/** A backup file from short descriptions. Amounts are in major units, and `paid` lists [amount, day, more fields]. */
export function backupOf(bills, settings = {}) {
  const idOf = (bill, index) => bill.id ?? `bill-${index}`;
  return JSON.stringify({
    version: 1,
    exportedAt: AT,
    bills: bills.map(({ paid, ...bill }, index) => ({
      id: idOf(bill, index),
      currency: settings.currency ?? 'USD',
      categoryId: 'other',
      recurrence: 'none',
      reminderMode: 'global',
      reminderOffsets: [],
      createdAt: AT,
      updatedAt: AT,
      ...bill,
    })),
    payments: bills.flatMap((bill, index) =>
      (bill.paid ?? []).map(([amount, paidOn, rest], number) => ({
        id: `${idOf(bill, index)}-${number}`,
        billId: idOf(bill, index),
        amount,
        paidOn,
        method: 'card',
        createdAt: AT,
        ...rest,
      })),
    ),
    categories: BUILT_IN_CATEGORIES,
    settings: { ...defaultSettings('USD'), ...settings },
  });
}

/** An invented household, as it stands on 12 March 2027. */
export const SAMPLE_BILLS = [
  {
    id: 'rent-feb',
    title: 'Rent',
    company: 'Alder Lettings',
    amount: 1200,
    dueDate: '2027-02-15',
    categoryId: 'rent',
    recurrence: 'monthly',
    seriesId: 'rent',
    nextBillId: 'rent-mar',
    paid: [[1200, '2027-02-14', { method: 'bank_transfer' }]],
  },
  {
    id: 'rent-mar',
    title: 'Rent',
    company: 'Alder Lettings',
    amount: 1200,
    dueDate: '2027-03-15',
    categoryId: 'rent',
    recurrence: 'monthly',
    seriesId: 'rent',
    paid: [
      [400, '2027-03-01', { method: 'bank_transfer', reference: 'AL-2231' }],
      [350, '2027-03-08', { method: 'cash', notes: 'Left at the office' }],
    ],
  },
  {
    id: 'power',
    title: 'Electricity',
    company: 'Heron Power',
    amount: 84.2,
    dueDate: '2027-03-09',
    categoryId: 'utilities',
    recurrence: 'monthly',
    seriesId: 'power',
  },
  {
    id: 'net',
    title: 'Internet',
    company: 'Larkfield Net',
    amount: 39.9,
    dueDate: '2027-03-17',
    categoryId: 'internet',
    recurrence: 'monthly',
    seriesId: 'net',
  },
  {
    id: 'water',
    title: 'Water',
    amount: 62,
    dueDate: '2027-03-26',
    categoryId: 'utilities',
    paid: [[20, '2027-03-05']],
  },
  {
    id: 'dentist',
    title: 'Dentist',
    amount: 240,
    dueDate: '2027-04-06',
    categoryId: 'medical',
    notes: 'Crown, second visit',
    paid: [[80, '2027-03-03']],
  },
  {
    id: 'phone',
    title: 'Mobile plan',
    company: 'Finch Mobile',
    amount: 28,
    dueDate: '2027-03-04',
    categoryId: 'phone',
    paid: [[28, '2027-03-04', { method: 'direct_debit' }]],
  },
  {
    id: 'cover',
    title: 'Home insurance',
    company: 'Wren Cover',
    amount: 310,
    dueDate: '2027-05-20',
    categoryId: 'insurance',
    recurrence: 'yearly',
    seriesId: 'cover',
  },
];

/** Of these, only "Late gas" and "Water" are part-paid utilities on 6 January 2027. */
export const FILTER_BILLS = [
  { title: 'Late gas', categoryId: 'utilities', amount: 60, dueDate: '2027-01-02', paid: [[10, '2027-01-01']] },
  { title: 'Water', categoryId: 'utilities', amount: 40, dueDate: '2027-01-10', paid: [[10, '2027-01-01']] },
  { title: 'Electricity', categoryId: 'utilities', amount: 80, dueDate: '2027-01-11' },
  { title: 'Sewage', categoryId: 'utilities', amount: 10, dueDate: '2027-01-12', paid: [[10, '2027-01-01']] },
  { title: 'Dentist', categoryId: 'medical', amount: 200, dueDate: '2027-02-13', paid: [[10, '2027-01-01']] },
];
