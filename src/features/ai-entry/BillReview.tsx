import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Txt } from '../../components/Txt';
import { useLikelyDuplicate } from '../../context/ai';
import type { BillFormValues } from '../../domain/bill/billForm';
import { isDay } from '../../domain/calendar/days';
import { categoryNamed } from '../../domain/categories';
import { readAmount } from '../../domain/money/amounts';
import type { Category } from '../../domain/records';
import { asRepeat } from '../../domain/series/repeat';
import { billCautions, defaultedFields, type Said } from '../../formats/ai/cautions';
import type { DraftedBill } from '../../formats/ai/draft';
import { formatDay, formatMoney, sentence } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';
import type { BillControl } from '../bills/billFormValues';
import { RunningSeriesNotice } from '../bills/RunningSeriesNotice';
import { Cautions } from './Cautions';
import { DraftSummary } from './DraftSummary';

interface BillReviewProps {
  control: BillControl;
  said: Said;
  drafted: DraftedBill | undefined;
  /** The form before the user changed anything. */
  fresh: BillFormValues;
  categories: Category[];
}

/** The summary and cautions above a drafted bill. They follow the form. */
export function BillReview({ control, said, drafted, fresh, categories }: BillReviewProps): ReactElement {
  const { t } = useTranslation();
  const values = { ...fresh, ...useWatch({ control }) };
  const { title, currency, dueDate, ends, endDate } = values;
  const duplicate = useLikelyDuplicate(title, dueDate).data;
  const reading = readAmount(values.amount, said.grouping, { currency });
  const amount = reading.ok ? reading.value : undefined;
  const repeat = asRepeat(values.recurrence);
  const count = Number(values.endCount);
  const defaulted = (drafted ? defaultedFields(drafted) : []).filter((name) => values[name] === fresh[name]);
  const terms = [
    amount && formatMoney(amount, currency),
    repeat && formatRecurrence(repeat),
    values.autopay && t('billForm.autopay'),
    repeat && values.amountVaries && t('billForm.varies'),
  ];

  return (
    <>
      {drafted && (
        <DraftSummary
          bill={{ title, icon: values.icon || null }}
          category={categoryNamed(categories, values.category)}
          facts={[
            isDay(dueDate) && sentence(t('due.on', { day: formatDay(dueDate, said.today) })),
            repeat && ends === 'date' && isDay(endDate) && t('series.endsOn', { day: formatDay(endDate, said.today) }),
            repeat && ends === 'count' && count > 0 && t('series.endsAfter', { count }),
            values.company,
          ]}
        >
          <Txt>{terms.filter(Boolean).join(' · ')}</Txt>
          {defaulted.length > 0 && (
            <Txt variant="caption" color={defaulted.includes('dueDate') ? 'soon' : 'muted'}>
              {t('ai.draft.defaulted', { fields: defaulted.map((name) => t(`billForm.${name}`)).join(', ') })}
            </Txt>
          )}
        </DraftSummary>
      )}
      <Cautions cautions={billCautions(said, drafted, { ...values, amount }, duplicate)} />
      {duplicate === null && <RunningSeriesNotice control={control} />}
    </>
  );
}
