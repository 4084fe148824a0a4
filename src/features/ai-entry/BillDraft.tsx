import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormFlow } from '../../components/FormScreen';
import { Loaded } from '../../components/states';
import { useAnswering } from '../../components/useAnswering';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillFormValues, BillInput } from '../../domain/bill/billForm';
import type { DraftedBill } from '../../formats/ai/draft';
import { addBill } from '../../services/bills';
import { askToRemind } from '../../services/reminders';
import { announce } from '../announce';
import { BillForm } from '../bills/BillForm';
import { billFormValues, loadBillFormContext } from '../bills/billFormValues';
import { BillReview } from './BillReview';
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
                <BillReview
                  categories={context.categories}
                  control={control}
                  said={said}
                  drafted={drafted}
                  fresh={fresh}
                />
              </>
            )}
          />
        );
      }}
    </Loaded>
  );
}
