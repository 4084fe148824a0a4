import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../../components/fields/Toggle';
import { Icon } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { PressRow } from '../../components/Row';
import { StatusChip } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { OTHER_CATEGORY_ID } from '../../domain/defaults';
import type { Bill, Category } from '../../domain/records';
import { isRunning } from '../../domain/series/periods';
import { excerpt } from '../../domain/text';
import type { FormedSeries, ImportReport } from '../../formats/csv/report';
import type { SkippedRow } from '../../formats/csv/rows';
import { categoryLabel } from '../../i18n/categories';
import { formatAmount, formatDay, formatMoney } from '../../i18n/format';
import { describeProblem } from '../../i18n/problems';
import { formatRecurrence } from '../../i18n/recurrence';
import type { Editing } from './editing';
import { PlainRow } from './PlainRow';
import { changeLines, updateTitle } from './wording';

function Titled({ title, amount }: { title: string; amount: string }): ReactElement {
  return (
    <Inline spread>
      <Txt variant="strong">{title}</Txt>
      <Txt variant="money" style={layout.trailing}>
        {amount}
      </Txt>
    </Inline>
  );
}

function Facts({ of }: { of: (string | false | null)[] }): ReactElement {
  return (
    <Txt variant="caption" color="muted">
      {of.filter(Boolean).join(' · ')}
    </Txt>
  );
}

export function BillLine({ bill, category }: { bill: Bill; category: Category | undefined }): ReactElement {
  const { t } = useTranslation();
  const { status, paidAmount, recurrence } = bill;
  return (
    <PlainRow>
      <Titled title={bill.title} amount={formatAmount(bill.amount, bill)} />
      <Inline spread>
        <Facts
          of={[
            formatDay(bill.dueDate),
            recurrence !== 'none' && formatRecurrence(recurrence),
            bill.autopay && t('csv.columns.autopay'),
            paidAmount > 0 &&
              paidAmount !== bill.amount &&
              t('csv.partPaid', { amount: formatMoney(paidAmount, bill.currency) }),
            bill.company,
            category !== undefined && category.id !== OTHER_CATEGORY_ID && categoryLabel(category),
          ]}
        />
        {status !== 'unpaid' && <StatusChip status={status} />}
      </Inline>
    </PlainRow>
  );
}

export function PaymentLine({ payment, bill }: ImportReport['laterPayments'][number]): ReactElement {
  const { t } = useTranslation();
  return (
    <PlainRow>
      <Titled
        title={t('csv.nextBill', { title: bill.title, day: formatDay(bill.dueDate) })}
        amount={formatMoney(payment.amount, bill.currency)}
      />
      <Facts
        of={[formatDay(payment.paidOn), !payment.methodAssumed && t(`method.${payment.method}`), payment.reference]}
      />
    </PlainRow>
  );
}

export function UpdateLine({
  update,
  editing,
}: {
  update: ImportReport['updates'][number];
  editing?: Editing;
}): ReactElement {
  const { t } = useTranslation();
  const { key, alsoLater } = update;
  return (
    <PlainRow>
      <Txt variant="strong">{updateTitle(update)}</Txt>
      <Txt variant="caption">{changeLines(update)}</Txt>
      {editing && alsoLater !== undefined && (
        <Toggle
          label={t('csv.alsoLater')}
          value={alsoLater}
          onChange={(value) => editing.choose({ alsoLater: { [key]: value } })}
        />
      )}
    </PlainRow>
  );
}

export function SeriesLine({ formed, editing }: { formed: FormedSeries; editing?: Editing }): ReactElement {
  const { t } = useTranslation();
  const { key, series, goesOn } = formed;
  const { title, currency, endDate, endCount } = series;
  return (
    <PlainRow>
      <Titled title={title} amount={formatAmount(series.amount, { currency, isEstimate: series.amountVaries })} />
      <Facts
        of={[
          formatRecurrence(series.recurrence),
          series.billCount > 1 && t('counts.bills', { count: series.billCount }),
          isRunning(series) && t('csv.seriesNext', { day: formatDay(series.nextPeriod) }),
          endDate && t('csv.seriesEnds', { day: formatDay(endDate) }),
          endCount !== null && t('csv.seriesCount', { count: endCount }),
        ]}
      />
      {editing && goesOn !== undefined && (
        <Toggle
          label={t('csv.goesOn', { title })}
          value={goesOn}
          onChange={(value) => editing.choose({ goesOn: { [key]: value } })}
        />
      )}
    </PlainRow>
  );
}

export function SkippedLine({ skipped, editing }: { skipped: SkippedRow; editing?: Editing }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { source } = skipped;
  const title = excerpt(source.text('title'));
  const place = t('csv.skippedRow', { row: source.row.number, file: source.sheet.name });
  const reason = describeProblem(skipped.reason);
  const lines = (
    <>
      {title !== '' && <Txt variant="strong">{title}</Txt>}
      <Facts of={[place]} />
      <Txt variant="caption">{reason}</Txt>
    </>
  );
  if (!editing) return <PlainRow>{lines}</PlainRow>;
  return (
    <PressRow
      name={[title, place, reason].filter(Boolean).join(', ')}
      leading={null}
      trailing={<Icon name="edit-2" color={palette.primary} size={18} />}
      onPress={() => editing.open({ kind: 'cells', ...skipped })}
    >
      {lines}
    </PressRow>
  );
}
