import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCalendar, FormOneOf, FormText, FormToggle } from '../../components/fields/bound';
import { FormRecurrence } from '../../components/fields/RecurrenceField';
import { optionsOf } from '../../components/fields/SelectField';
import { Card } from '../../components/layout';
import { useServices } from '../../context/Services';
import { ENDINGS } from '../../domain/bill/billForm';
import { addDays, LAST_DAY } from '../../domain/calendar/days';
import type { Day } from '../../domain/records';
import { periodOf } from '../../domain/series/periods';
import { datesFrom, daysUntil } from '../../domain/series/schedule';
import type { BillControl, StoredBill } from './billFormValues';

/** A stored series keeps its own dates, wherever this one bill was moved. */
function unchangedDates({ bill, series }: StoredBill, recurrence: string, dueDate: string): Day[] | undefined {
  if (series?.recurrence !== recurrence || dueDate !== bill.dueDate) return undefined;
  return daysUntil(datesFrom(series, addDays(periodOf(bill), 1)), series.endDate ?? LAST_DAY, 3);
}

export function ScheduleFields({ control, stored }: { control: BillControl; stored?: StoredBill }): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const [recurrence, dueDate, ends] = useWatch({ control, name: ['recurrence', 'dueDate', 'ends'] });
  const repeats = recurrence !== 'none';
  return (
    <>
      <FormRecurrence
        control={control}
        name="recurrence"
        canBeNone
        label={t('billForm.recurrence')}
        today={today}
        start={dueDate}
        nextDates={stored && unchangedDates(stored, recurrence, dueDate)}
      />
      {repeats && (
        <FormOneOf
          control={control}
          name="ends"
          label={t('billForm.ends')}
          options={optionsOf(ENDINGS, (ending) => t(`billForm.endings.${ending}`))}
        />
      )}
      {repeats && ends === 'date' && (
        <FormCalendar control={control} name="endDate" mode="date" label={t('billForm.endDate')} />
      )}
      {repeats && ends === 'count' && (
        <FormText
          control={control}
          name="endCount"
          inputMode="numeric"
          label={t('billForm.endCount')}
          hint={t('billForm.endCountHint')}
        />
      )}
      <Card>
        <FormToggle control={control} name="autopay" label={t('billForm.autopay')} hint={t('billForm.autopayHint')} />
        {repeats && (
          <FormToggle
            control={control}
            name="amountVaries"
            label={t('billForm.varies')}
            hint={t('billForm.variesHint')}
          />
        )}
      </Card>
    </>
  );
}
