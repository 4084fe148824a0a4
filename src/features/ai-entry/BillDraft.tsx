import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFlow } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/states';
import { useAnswering } from '../../components/useAnswering';
import { useLikelyDuplicate } from '../../context/ai';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillFormValues, BillInput } from '../../domain/bill/billForm';
import { readAmount } from '../../domain/money/amounts';
import { billCautions, defaultedFields, type Said } from '../../formats/ai/cautions';
import type { DraftedBill } from '../../formats/ai/draft';
import { addBill } from '../../services/bills';
import { askToRemind } from '../../services/reminders';
import { announce } from '../announce';
import { BillForm, type BillControl } from '../bills/BillForm';
import { billFormValues, loadBillFormContext } from '../bills/billFormValues';
import { RunningSeriesNotice } from '../bills/RunningSeriesNotice';
import { Cautions } from './Cautions';
import type { DraftProps } from './draftProps';
import { forgetSentence } from './useSentence';

export function BillDraft(props: DraftProps<DraftedBill, BillFormValues>): ReactElement {
  const { labels, intro, said, drafted, typed, onTyped, otherAmount, isEdited } = props;
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const answering = useAnswering();
  const [id] = useState(ports.newId);

  async function confirm(input: BillInput, flow: FormFlow): Promise<void> {
    const added = await answering((answers) => addBill(ports, id, input, answers));
    if (!added) return;
    forgetSentence(ports);
    flow.finish(navigation.goBack);
    announce(ports, added, t('billForm.added', { title: input.title }));
    void askToRemind(ports);
  }

  return (
    <Loaded query={useSnapshot(loadBillFormContext)}>
      {(context) => {
        const fresh = billFormValues(drafted ?? {}, context);
        const values = typed ?? fresh;
        return (
          <BillForm
            labels={labels}
            initial={{ ...values, amount: values.amount || otherAmount }}
            categories={context.categories}
            isEdited={isEdited}
            onValues={onTyped}
            onSubmit={confirm}
            header={(control) => (
              <>
                {intro}
                <BillCautions control={control} said={said} drafted={drafted} fresh={fresh} />
              </>
            )}
          />
        );
      }}
    </Loaded>
  );
}

interface BillCautionsProps {
  control: BillControl;
  said: Said;
  drafted: DraftedBill | undefined;
  /** The form before the user changed anything. */
  fresh: BillFormValues;
}

function BillCautions({ control, said, drafted, fresh }: BillCautionsProps): ReactElement {
  const { t } = useTranslation();
  const values = { ...fresh, ...useWatch({ control }) };
  const duplicate = useLikelyDuplicate(values.title, values.dueDate).data;
  const amount = readAmount(values.amount, said.grouping);
  const form = { ...values, amount: amount.ok ? amount.value : undefined };
  const defaulted = (drafted ? defaultedFields(drafted) : []).filter((name) => values[name] === fresh[name]);
  return (
    <>
      {!duplicate && <RunningSeriesNotice control={control} />}
      <Cautions cautions={billCautions(said, drafted, form, duplicate)} />
      {defaulted.length > 0 && (
        <Notice
          tone={defaulted.includes('dueDate') ? 'soon' : 'muted'}
          text={t('ai.draft.defaulted', { fields: defaulted.map((name) => t(`billForm.${name}`)).join(', ') })}
        />
      )}
    </>
  );
}
