import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormOffsets, FormOneOf, FormText } from '../../components/fields/bound';
import { optionsOf } from '../../components/fields/SelectField';
import type { BillFormValues } from '../../domain/bill/billForm';
import { OWN_REMINDER_OFFSETS } from '../../domain/defaults';
import { REMINDER_MODES } from '../../domain/records';
import type { BillControl } from './billFormValues';

/** Folded away until asked for, unless one of them is in use. */
export function RareFields({ control, initial }: { control: BillControl; initial: BillFormValues }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(initial.company !== '' || initial.notes !== '' || initial.reminderMode !== 'global');
  const reminderMode = useWatch({ control, name: 'reminderMode' });
  if (!open) return <Button kind="text" icon="chevron-down" label={t('billForm.more')} onPress={() => setOpen(true)} />;

  return (
    <>
      <FormText control={control} name="company" optional label={t('billForm.company')} autoCapitalize="words" />
      <FormText control={control} name="notes" optional multiline label={t('billForm.notes')} />
      <FormOneOf
        control={control}
        name="reminderMode"
        label={t('billForm.reminders')}
        options={optionsOf(REMINDER_MODES, (value) => t(`reminderMode.${value}`))}
      />
      {reminderMode === 'custom' && (
        <FormOffsets
          control={control}
          name="reminderOffsets"
          label={t('billForm.remindOn')}
          offered={OWN_REMINDER_OFFSETS}
        />
      )}
    </>
  );
}
