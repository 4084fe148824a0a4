import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormCalendar, FormOneOf, FormText } from '../../components/fields/bound';
import { FormRecurrence } from '../../components/fields/RecurrenceField';
import { optionsOf } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow } from '../../components/FormScreen';
import { useAnswering } from '../../components/useAnswering';
import { useServices } from '../../context/Services';
import { checkInstalments } from '../../domain/bill/instalments';
import {
  editParts,
  keepsPlan,
  planFormSchema,
  SPLITS,
  type PartEdit,
  type PlanFormValues,
} from '../../domain/bill/planForm';
import type { Bill, Instalment } from '../../domain/records';
import { setInstalments } from '../../services/bills';
import { announce } from '../announce';
import { BillCaption } from '../bills/BillCaption';
import { titleAndDay } from '../bills/useDeleteBill';
import { WithBill } from '../bills/WithBill';
import type { RouteProps } from '../routes';
import { PartsEditor } from './PartsEditor';

export function InstalmentsContainer({ route }: RouteProps<'Instalments'>): ReactElement {
  return <WithBill id={route.params.billId}>{({ bill }) => <PlanForm bill={bill} />}</WithBill>;
}

function PlanForm({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { grouping } = ports.locale;
  const navigation = useNavigation();
  const answering = useAnswering();
  const schema = useMemo(() => planFormSchema(bill, grouping), [bill, grouping]);
  const initial: PlanFormValues = { split: 'count', size: '', start: bill.dueDate, recurrence: 'monthly' };
  const { control, handleSubmit, subscribe, formState } = useValidatedForm(schema, initial);
  const typed = { ...initial, ...useWatch({ control }) };
  const [edits, setEdits] = useState<Record<number, PartEdit>>({});
  const flow = useFormFlow(formState.isDirty || Object.keys(edits).length > 0);
  const hasPlan = bill.instalments.length > 0;
  const parts = editParts(schema.safeParse(typed).data ?? [], edits, bill, grouping);

  // A new split has other parts than those that were edited.
  useEffect(() => subscribe({ formState: { values: true }, callback: () => setEdits({}) }), [subscribe]);

  async function store(plan: readonly Instalment[], text: string): Promise<void> {
    const done = await answering((answers) => setInstalments(ports, bill.id, plan, answers));
    if (!done) return;
    flow.finish(navigation.goBack);
    announce(ports, done, text);
  }

  async function save(): Promise<void> {
    // The parts show these problems already.
    if (parts.some((part) => part.amountProblem ?? part.dayProblem) || !checkInstalments(parts, bill).ok) return;
    await store(parts, t('plan.saved', { title: bill.title, count: parts.length }));
  }

  return (
    <FormScreen labels={{ title: t('plan.title') }} flow={flow} onSave={handleSubmit(save)}>
      <BillCaption bill={bill} />
      <FormOneOf
        control={control}
        name="split"
        label={t(hasPlan ? 'plan.splitAgain' : 'plan.split')}
        options={optionsOf(SPLITS, (split) => t(`plan.splits.${split}`))}
      />
      <FormText
        control={control}
        name="size"
        label={t(`plan.sizes.${typed.split}`)}
        hint={hasPlan ? t('plan.keepHint') : undefined}
        inputMode={typed.split === 'count' ? 'numeric' : 'decimal'}
        autoFocus={!hasPlan}
      />
      {!keepsPlan(bill, typed.size) && (
        <>
          <FormCalendar control={control} name="start" mode="date" label={t('plan.firstDue')} />
          <FormRecurrence
            control={control}
            name="recurrence"
            label={t('plan.schedule')}
            today={today}
            start={typed.start}
            nextDates={[]}
          />
        </>
      )}
      {parts.length > 0 && (
        <PartsEditor
          bill={bill}
          parts={parts}
          edits={edits}
          onEdit={(index, edit) => setEdits({ ...edits, [index]: { ...edits[index], ...edit } })}
        />
      )}
      {hasPlan && (
        <Button
          kind="danger"
          icon="trash-2"
          label={t('plan.remove')}
          onPress={() => flow.run(() => store([], t('plan.removed', titleAndDay(bill))))}
        />
      )}
    </FormScreen>
  );
}
