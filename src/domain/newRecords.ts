import { pick } from './collections';
import { fieldNames, TEMPLATE_FIELDS } from './fieldTables';
import type {
  BillFacts,
  BillFields,
  BillTemplate,
  Day,
  Payment,
  PaymentFields,
  Replaced,
  Schedule,
  SeriesFacts,
  SeriesTerms,
  Stamp,
} from './records';

type At = Pick<Stamp, 'at'>;

const TEMPLATE_KEYS = fieldNames<BillTemplate>(TEMPLATE_FIELDS);

export const NO_TERMS: SeriesTerms = { endDate: null, endCount: null, amountVaries: false };
export const NOTHING_REPLACED: Replaced = {
  replacedAmount: null,
  replacedEstimate: false,
  replacedInstalments: [],
  replacedSeriesAmount: null,
};

export function templateOf(source: BillTemplate): BillTemplate {
  return pick(source, TEMPLATE_KEYS);
}

/** A bill that is in no series yet. */
export function newBill(id: string, fields: BillFields, { at }: At): BillFacts {
  return {
    id,
    dueDate: fields.dueDate,
    recurrence: fields.recurrence,
    seriesId: null,
    period: null,
    nextBillId: null,
    isEstimate: false,
    instalments: [],
    autopaid: [],
    createdAt: at,
    updatedAt: at,
    ...templateOf(fields),
  };
}

export function billForPeriod(series: SeriesFacts, period: Day, stamp: Stamp): BillFacts {
  const bill = newBill(stamp.newId(), { ...series, dueDate: period }, stamp);
  return Object.assign(bill, { seriesId: series.id, period, isEstimate: series.amountVaries });
}

export function newSeries(
  id: string,
  template: BillTemplate,
  schedule: Schedule,
  terms: SeriesTerms,
  { at }: At,
): SeriesFacts {
  const { endDate, endCount, amountVaries } = terms;
  return {
    id,
    ...templateOf(template),
    ...schedule,
    endDate,
    endCount,
    amountVaries,
    skips: [],
    unreviewed: false,
    createdAt: at,
  };
}

export function newPayment(id: string, billId: string, fields: PaymentFields, { at }: At): Payment {
  const { amount, paidOn, method, reference, notes } = fields;
  return {
    id,
    billId,
    amount,
    paidOn,
    method,
    reference,
    notes,
    automatic: false,
    unseen: false,
    methodAssumed: false,
    amountAssumed: false,
    createdAt: at,
    ...NOTHING_REPLACED,
  };
}
