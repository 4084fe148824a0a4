import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { FormFlow } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/states';
import { useAnswering } from '../../components/useAnswering';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillInput } from '../../domain/bill/billForm';
import { formatMoney } from '../../i18n/format';
import type { Done } from '../../services/act';
import { type BillDetails } from '../../services/billDetail';
import { addBill, editBill } from '../../services/bills';
import { askToRemind } from '../../services/reminders';
import { announce } from '../announce';
import type { RouteProps } from '../routes';
import { BillForm } from './BillForm';
import { billFormValues, loadBillFormContext, storedBillValues, type BillFormContext } from './billFormValues';
import { useDeleteBill } from './useDeleteBill';
import { WithBill } from './WithBill';

type FormProps = Pick<RouteProps<'BillForm'>, 'navigation'> & { context: BillFormContext };

function AddBill({ navigation, context }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const answering = useAnswering();
  const [{ id, start }, setBlank] = useState(() => ({ id: ports.newId(), start: context }));

  async function add(input: BillInput): Promise<Done | null> {
    const done = await answering((answers) => addBill(ports, id, input, answers));
    if (done) void askToRemind(ports);
    return done;
  }

  async function addAnother(input: BillInput): Promise<void> {
    const done = await add(input);
    if (!done) return;
    announce(ports, done, t('billForm.added', { title: input.title }));
    setBlank({ id: ports.newId(), start: await loadBillFormContext(ports, today) });
  }

  return (
    <BillForm
      key={id}
      labels={{ title: t('billForm.add') }}
      initial={billFormValues({}, start)}
      categories={start.categories}
      onAddAnother={addAnother}
      onSubmit={async (input, flow) => {
        if (await add(input)) flow.finish(() => navigation.replace('Bill', { id }));
      }}
    />
  );
}

function EditBill({
  navigation,
  context,
  details,
  opened,
}: FormProps & Record<'details' | 'opened', BillDetails>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const answering = useAnswering();
  const deleteBill = useDeleteBill();
  const { bill } = details;

  async function save(input: BillInput, flow: FormFlow): Promise<void> {
    const done = await answering((answers) => editBill(ports, bill.id, input, answers, bill));
    if (!done) return;
    flow.finish(navigation.goBack);
    announce(ports, done, t('billForm.saved', { title: input.title }));
  }

  const figures = {
    paid: formatMoney(bill.paidAmount, bill.currency),
    amount: formatMoney(bill.amount, bill.currency),
  };
  return (
    <BillForm
      labels={{ title: t('billForm.edit') }}
      initial={storedBillValues(details, context)}
      categories={context.categories}
      stored={details}
      onSubmit={save}
      header={() =>
        bill.paidAmount !== opened.bill.paidAmount && (
          <Notice tone="soon" isAlert text={t('billForm.changed', figures)} />
        )
      }
      footer={(flow) => (
        <Button
          kind="danger"
          icon="trash-2"
          label={t('billForm.delete')}
          onPress={() => flow.run(async () => (await deleteBill(details)) && flow.finish(navigation.popToTop))}
        />
      )}
    />
  );
}

export function BillFormContainer({ route: { params }, navigation }: RouteProps<'BillForm'>): ReactElement {
  return (
    <Loaded query={useSnapshot(loadBillFormContext)}>
      {(context) =>
        params ? (
          <WithBill id={params.id}>
            {(details, opened) => (
              <EditBill navigation={navigation} context={context} details={details} opened={opened} />
            )}
          </WithBill>
        ) : (
          <AddBill navigation={navigation} context={context} />
        )
      }
    </Loaded>
  );
}
