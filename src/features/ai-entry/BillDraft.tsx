import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFlow } from '../../components/FormScreen';
import { Loaded } from '../../components/states';
import { useAnswering } from '../../components/useAnswering';
import { useRecords, useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillInput } from '../../domain/bill/billForm';
import { isDay } from '../../domain/calendar/days';
import { readAmount } from '../../domain/money/amounts';
import { defaultedFields } from '../../formats/ai/cautions';
import type { DraftedBill } from '../../formats/ai/draft';
import { formatDay, formatMoney } from '../../i18n/format';
import { findLikelyDuplicate } from '../../services/aiEntry';
import { addBill } from '../../services/bills';
import { askToRemind } from '../../services/reminders';
import { announce } from '../announce';
import { BillForm, type BillControl } from '../bills/BillForm';
import { billFormValues, loadBillFormContext } from '../bills/billFormValues';
import { amountCaution, Cautions, type DraftProps } from './Cautions';

export function BillDraft({ labels, intro, text, drafted }: DraftProps<DraftedBill>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const answering = useAnswering();
  const [id] = useState(ports.newId);

  async function confirm(input: BillInput, flow: FormFlow): Promise<void> {
    const added = await answering((answers) => addBill(ports, id, input, answers));
    if (!added) return;
    flow.finish(navigation.goBack);
    announce(ports, added, t('bill.added', { title: input.title }));
    void askToRemind(ports);
  }

  return (
    <Loaded query={useSnapshot(loadBillFormContext)}>
      {(context) => (
        <BillForm
          labels={labels}
          initial={billFormValues(drafted ?? {}, context)}
          categories={context.categories}
          onSubmit={confirm}
          header={(control) => (
            <>
              {intro}
              <BillCautions control={control} text={text} drafted={drafted} />
            </>
          )}
        />
      )}
    </Loaded>
  );
}

function BillCautions({
  control,
  text,
  drafted,
}: {
  control: BillControl;
  text: string;
  drafted?: DraftedBill;
}): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const [title, dueDate, typedAmount] = useWatch({ control, name: ['title', 'dueDate', 'amount'] });
  const duplicate = useRecords(['duplicate', title, dueDate], async () =>
    isDay(dueDate) ? findLikelyDuplicate(ports, title, dueDate) : null,
  ).data;
  const amount = readAmount(typedAmount, ports.locale.grouping);
  const defaulted = drafted ? defaultedFields(drafted) : [];
  return (
    <Cautions
      lines={[
        duplicate &&
          t('ai.draft.duplicate', {
            title: duplicate.title,
            amount: formatMoney(duplicate.amount, duplicate.currency),
            day: formatDay(duplicate.dueDate, today),
          }),
        amountCaution(text, drafted?.amount, amount.ok ? amount.value : undefined, ports.locale.grouping),
        defaulted.length > 0 &&
          t('ai.draft.defaulted', { fields: defaulted.map((name) => t(`bill.${name}`)).join(', ') }),
      ]}
    />
  );
}
