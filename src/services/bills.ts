import { listCategories, putCategories } from '../data/categories';
import type { BillInput } from '../domain/bill/billForm';
import { categoryResolver } from '../domain/categories';
import { setAmount } from '../domain/ledger/amounts';
import { askIfAlreadyPaid } from '../domain/ledger/autopay';
import * as editing from '../domain/ledger/editing';
import type { Ledger } from '../domain/ledger/ledger';
import type { Answers } from '../domain/ledger/questions';
import { requireAsShown, type ShownFigures } from '../domain/ledger/shown';
import * as skipping from '../domain/ledger/skipping';
import type { Cents, Instalment } from '../domain/records';
import { categoryLabel } from '../i18n/categories';
import { act, actOrAsk, type Done, type Outcome } from './act';
import type { Ports } from './ports';

async function saveEntry(
  ports: Ports,
  id: string,
  { category, ...fields }: BillInput,
  answers: Answers,
  apply: (ledger: Ledger, entry: editing.BillEntry) => void,
): Promise<Outcome> {
  let newCategoryId: string | undefined;
  const outcome = await actOrAsk(ports, { billIds: [id], withHistory: true }, answers, async (ledger, sql) => {
    const categories = categoryResolver(await listCategories(sql), ports.newId, categoryLabel);
    apply(ledger, { ...fields, categoryId: categories.idOf(category) });
    askIfAlreadyPaid(ledger);
    await putCategories(sql, categories.created);
    newCategoryId = categories.created[0]?.id;
  });
  return outcome.question ? outcome : { ...outcome, newCategoryId };
}

/** The form mints `id` when it opens, so saving twice stores one bill. */
export function addBill(
  ports: Ports,
  id: string,
  input: BillInput & { instalments?: Instalment[] },
  answers: Answers = {},
): Promise<Outcome> {
  return saveEntry(ports, id, input, answers, (ledger, entry) => {
    if (ledger.bills.find(id)) return;
    editing.addBill(ledger, id, entry);
    editing.setInstalments(ledger, id, input.instalments ?? []);
  });
}

/** `shown` is the bill as the form last showed it. */
export function editBill(
  ports: Ports,
  id: string,
  input: BillInput,
  answers: Answers = {},
  shown?: ShownFigures,
): Promise<Outcome> {
  return saveEntry(ports, id, input, answers, (ledger, entry) => {
    requireAsShown(ledger.bill(id), shown);
    editing.editBill(ledger, id, entry);
  });
}

/** Gives an estimate its real amount. What autopay took follows, and so do later estimates. */
export function confirmAmount(ports: Ports, id: string, amount: Cents): Promise<Done> {
  return act(ports, { billIds: [id] }, (ledger) => setAmount(ledger, id, amount));
}

/** No parts at all removes the plan. */
export function setInstalments(
  ports: Ports,
  id: string,
  parts: readonly Instalment[],
  answers: Answers = {},
): Promise<Outcome> {
  return actOrAsk(ports, { billIds: [id] }, answers, (ledger) => {
    editing.setInstalments(ledger, id, parts);
    askIfAlreadyPaid(ledger);
  });
}

export function deleteBill(ports: Ports, id: string): Promise<Done> {
  return act(ports, { billIds: [id] }, (ledger) => ledger.bills.find(id) && skipping.deleteBill(ledger, id));
}
