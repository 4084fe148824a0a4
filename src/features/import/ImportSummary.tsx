import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../components/BelowFold';
import { Toggle } from '../../components/fields/Toggle';
import { RowGroup, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { PagedSection } from '../../components/Paged';
import { FactRow } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { useCategories } from '../../context/settings';
import type { Bill } from '../../domain/records';
import { chosen, FOR_ALL } from '../../formats/csv/choices';
import type { ImportReport } from '../../formats/csv/report';
import { formatMoney } from '../../i18n/format';
import type { Editing } from './editing';
import { PlainRow } from './PlainRow';
import { BillLine, PaymentLine, SeriesLine, SkippedLine, UpdateLine } from './ReportRows';
import { SheetNotes } from './SheetNotes';
import { listed } from './wording';

function Figures({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { billTally, paymentTally, newBills, totals } = report;
  const [amounts = [], left = []] = [totals.amount, totals.remaining].map((list) =>
    list.map(({ amount, currency }) => formatMoney(amount, currency)),
  );
  const counts = [
    ['billsCreated', billTally.created],
    ['billsUpdated', billTally.updated],
    ['paymentsCreated', paymentTally.created],
    ['paymentsUpdated', paymentTally.updated],
    ['unchanged', billTally.unchanged + paymentTally.unchanged],
    ['skipped', report.skipped.length],
  ] as const;
  return (
    <RowGroup>
      {newBills.length > 0 && (
        <PlainRow>
          <Txt variant="label" color="muted">
            {t('csv.newTotal', { count: newBills.length })}
          </Txt>
          {amounts.map((total) => (
            <Txt key={total} variant={amounts.length > 1 ? 'figure' : 'amount'}>
              {total}
            </Txt>
          ))}
          {left.join() !== amounts.join() && (
            <Txt variant="caption" color="muted">
              {t('csv.leftToPay', { total: left.join(' · ') })}
            </Txt>
          )}
        </PlainRow>
      )}
      <FactRow label={t('csv.rows')} value={t('csv.number', { value: report.rowCount })} />
      {counts.map(
        ([label, value]) =>
          value > 0 && <FactRow key={label} label={t(`csv.${label}`)} value={t('csv.number', { value })} />,
      )}
    </RowGroup>
  );
}

interface ImportSummaryProps {
  report: ImportReport;
  notice: ReactNode;
  editing?: Editing;
  /** The buttons. */
  children: ReactNode;
}

/** Serves as the preview and as the report, so that the two cannot differ. */
export function ImportSummary({ report, notice, editing, children }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { duplicates, currencyChanges, newCategories } = report;
  const categories = (useCategories().data ?? []).concat(newCategories);
  const billLine = (bill: Bill): ReactElement => (
    <BillLine key={bill.id} bill={bill} category={categories.find(({ id }) => id === bill.categoryId)} />
  );
  return (
    <>
      <Stack>
        {notice}
        <Figures report={report} />
        {currencyChanges > 0 && <Notice tone="soon" text={t('csv.currencyChanges', { count: currencyChanges })} />}
        {editing && duplicates > 0 && (
          <Toggle
            label={t('csv.leaveOut', { count: duplicates })}
            value={!chosen(editing.choices, 'addDuplicates', FOR_ALL)}
            onChange={(leaveOut) => editing.choose({ addDuplicates: { [FOR_ALL]: !leaveOut } })}
          />
        )}
        {editing && report.maybePaid > 0 && (
          <Toggle
            label={t('csv.pastPaid', { count: report.maybePaid })}
            hint={t('csv.pastPaidHint')}
            value={chosen(editing.choices, 'pastPaid', FOR_ALL) ?? false}
            onChange={(paid) => editing.choose({ pastPaid: { [FOR_ALL]: paid } })}
          />
        )}
        {children}
      </Stack>
      <BelowFold>
        <PagedSection title={t('csv.updatesTitle')} items={report.updates}>
          {(update) => <UpdateLine key={update.key} update={update} editing={editing} />}
        </PagedSection>
        <PagedSection title={t('csv.removedBillsTitle')} items={report.removedBills}>
          {billLine}
        </PagedSection>
        <PagedSection title={t('csv.skippedTitle')} items={report.skipped}>
          {(skipped) => <SkippedLine key={skipped.source.key} skipped={skipped} editing={editing} />}
        </PagedSection>
        <PagedSection title={t('csv.newBillsTitle')} items={report.newBills}>
          {billLine}
        </PagedSection>
        <PagedSection title={t('csv.laterPaymentsTitle')} items={report.laterPayments}>
          {(line) => <PaymentLine key={line.payment.id} {...line} />}
        </PagedSection>
        <PagedSection title={t('csv.seriesTitle')} items={report.series}>
          {(formed) => <SeriesLine key={formed.key} formed={formed} editing={editing} />}
        </PagedSection>
        <PagedSection title={t('csv.nextBillsTitle')} items={report.nextBills}>
          {billLine}
        </PagedSection>
        {newCategories.length > 0 && (
          <Notice
            tone="muted"
            text={t('csv.newCategories', { names: listed(newCategories.map(({ name }) => name)) })}
          />
        )}
        {editing && report.sheets.map((read) => <SheetNotes key={read.sheet.key} {...read} editing={editing} />)}
      </BelowFold>
    </>
  );
}
