import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { FormFlow } from '../../components/FormScreen';
import { Loaded } from '../../components/states';
import { useAnswering } from '../../components/useAnswering';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillInput } from '../../domain/bill/billForm';
import type { Bill } from '../../domain/records';
import { loadBill } from '../../services/billDetail';
import { addBill, editBill } from '../../services/bills';
import { askToRemind } from '../../services/reminders';
import type { RouteProps } from '../routes';
import { BillForm } from './BillForm';
import { billFormValues, loadBillFormContext } from './billFormValues';
import { BillGone } from './BillGone';
import { useDeleteBill } from './useDeleteBill';

export function BillFormContainer({ route, navigation }: RouteProps<'BillForm'>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const answering = useAnswering();
  const deleteBill = useDeleteBill();
  const [id] = useState(() => route.params?.id ?? ports.newId());
  const start = useSnapshot(async (_, today) => ({
    context: await loadBillFormContext(ports, today),
    details: route.params ? await loadBill(ports, id) : undefined,
  }));

  async function add(input: BillInput, flow: FormFlow): Promise<void> {
    if (!(await answering((answers) => addBill(ports, id, input, answers)))) return;
    flow.finish(() => navigation.replace('Bill', { id }));
    void askToRemind(ports);
  }

  async function edit(_: Bill, input: BillInput, flow: FormFlow): Promise<void> {
    if (await answering((answers) => editBill(ports, id, input, answers))) flow.finish(navigation.goBack);
  }

  return (
    <Loaded query={start}>
      {({ context, details }) => {
        if (details === null) return <BillGone />;
        const common = { initial: billFormValues(details?.bill ?? {}, context), categories: context.categories };
        if (!details) return <BillForm {...common} labels={{ title: t('bill.add') }} autoFocus onSubmit={add} />;
        return (
          <BillForm
            {...common}
            labels={{ title: t('bill.edit') }}
            onSubmit={(input, flow) => edit(details.bill, input, flow)}
            footer={(flow) => (
              <Button
                kind="danger"
                icon="trash-2"
                label={t('bill.delete')}
                onPress={() => flow.run(async () => (await deleteBill(details)) && flow.finish(navigation.popToTop))}
              />
            )}
          />
        );
      }}
    </Loaded>
  );
}
