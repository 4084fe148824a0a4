import { groupBy } from '../domain/collections';
import { problem, Refusal, type Problem } from '../domain/problems';
import { PDF } from '../domain/receipts';
import type { Attachment } from '../domain/records';
import { asciiWords } from '../domain/text';
import { billAccount } from '../formats/statement/billAccount';
import type { Account, ShownReceipt, Statement, Wording } from '../formats/statement/document';
import { present } from '../formats/statement/entries';
import { statementHtml } from '../formats/statement/html';
import { paymentAccount } from '../formats/statement/paymentAccount';
import { categoryLabel } from '../i18n/categories';
import { formatDay, formatMoney } from '../i18n/format';
import { formatPeriod, narrowingsOf } from '../i18n/paymentFilter';
import { formatRecurrence } from '../i18n/recurrence';
import { currentLanguage, t } from '../i18n/t';
import { logFailure } from '../log/log';
import type { Printer } from '../native/contracts/printer';
import type { Ports } from './ports';
import type { StatementRecords } from './statementRecords';

/** Every photo is inside the page. These two keep it to some 15 MB, however large the originals are. */
const MOST_PHOTOS = 60;
const PHOTO_PIXELS = 1200;

function wording(): Wording {
  return {
    language: currentLanguage(),
    say: t as Wording['say'],
    money: formatMoney,
    day: (day) => formatDay(day),
  };
}

export function headingOf({
  subject,
  series,
  bills,
  categories,
}: StatementRecords): Pick<Statement, 'title' | 'details'> {
  if ('filter' in subject) {
    const { filter } = subject;
    const narrowings = narrowingsOf(
      filter,
      categories.find(({ id }) => id === filter.categoryId),
    );
    return { title: t('paymentList.title'), details: [formatPeriod(filter), ...narrowings.map(({ label }) => label)] };
  }
  const source = series ?? bills[0];
  const category = categories.find(({ id }) => id === source?.categoryId);
  const year = 'seriesId' in subject && subject.year;
  const details = present([
    source?.company,
    category && categoryLabel(category),
    series && formatRecurrence(series.recurrence),
    year ? t('statement.dueIn', { year }) : null,
  ]);
  return { title: source?.title ?? '', details: details.filter((detail) => detail !== source?.title) };
}

/** One for each currency. A payment names those of its receipts that are among `shown`. */
export function accountsOf(records: StatementRecords, shown: readonly Attachment[] = []): Account[] {
  const { subject, today, categories } = records;
  const numbers = groupBy(shown.keys(), (index) => shown[index]?.paymentId);
  const categoryNames = new Map(categories.map((category) => [category.id, categoryLabel(category, categories)]));
  return records.currencies.map((currency) => {
    const own = <Item extends { currency: string }>(items: Item[]): Item[] =>
      items.filter((item) => item.currency === currency);
    const entries = own(records.lines).map((line) => ({
      ...line,
      receipts: (numbers.get(line.id) ?? []).map((index) => index + 1),
    }));
    return 'filter' in subject
      ? paymentAccount({ currency, entries, categoryNames }, wording())
      : billAccount({ currency, entries, bills: own(records.bills), earlier: own(records.earlier), today }, wording());
  });
}

export function photosIn({ receipts }: StatementRecords): { count: number; refusal: Problem | null } {
  const count = receipts.filter(({ mimeType }) => mimeType !== PDF).length;
  return {
    count,
    refusal: count > MOST_PHOTOS ? problem('statement.tooManyPhotos', { photos: count, limit: MOST_PHOTOS }) : null,
  };
}

async function photoOf(ports: Ports, printer: Printer, receipt: Attachment): Promise<ShownReceipt['photo']> {
  if (receipt.mimeType === PDF) return 'pdf';
  try {
    const uri = await ports.receipts.uriOf(receipt.localUri);
    if (uri) return { jpeg: await printer.shrinkPhoto(uri, PHOTO_PIXELS) };
  } catch (error) {
    logFailure('read a receipt photo', error);
  }
  return 'unreadable';
}

interface StatementOptions {
  printer: Printer;
  withPhotos: boolean;
}

/** The statement as a page for the printer. Photos are decoded one at a time. */
export async function writeStatement(
  ports: Ports,
  records: StatementRecords,
  { printer, withPhotos }: StatementOptions,
): Promise<string> {
  const refusal = records.refusal ?? (withPhotos ? photosIn(records).refusal : null);
  if (refusal) throw new Refusal(refusal);
  const { bills, lines, today } = records;
  const shown = withPhotos ? records.receipts : [];
  const byPayment = groupBy(shown, ({ paymentId }) => paymentId);
  const receipts: ShownReceipt[] = [];
  for (const { id, title, amount, currency, paidOn } of lines) {
    for (const receipt of byPayment.get(id) ?? []) {
      const facts = {
        number: receipts.length + 1,
        title,
        amount: formatMoney(amount, currency),
        day: formatDay(paidOn),
      };
      receipts.push({ caption: t('statement.receiptOf', facts), photo: await photoOf(ports, printer, receipt) });
    }
  }
  const notes = present([
    lines.some(({ automatic }) => automatic) && t('statement.notes.automatic'),
    [...bills, ...lines].some(({ isEstimate }) => isEstimate) && t('statement.notes.estimate'),
    t('statement.notes.source'),
  ]);
  return statementHtml(
    { ...headingOf(records), madeOn: today, accounts: accountsOf(records, shown), notes, receipts },
    wording(),
  );
}

/** Only plain letters and digits of the title, so that it cannot become a path. */
export function statementFileName(records: StatementRecords): string {
  const words = asciiWords(headingOf(records).title);
  return `${['statement', ...words.slice(0, 5), records.today].join('-')}.pdf`;
}
