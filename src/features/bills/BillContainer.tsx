import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { toastProblem, useAction } from '../../components/useAction';
import { useAnswering } from '../../components/useAnswering';
import { useBill } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { BillDetails } from '../../services/billDetail';
import { createNextBill } from '../../services/series';
import { announce } from '../announce';
import { nextBillNote } from '../payments/announcePayment';
import type { RouteProps } from '../routes';
import { BillGone } from './BillGone';
import { BillScreen } from './BillScreen';
import { useDeleteBill } from './useDeleteBill';

export function BillContainer({
  route: {
    params: { id },
  },
  navigation,
}: RouteProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const query = useBill(id);
  const action = useAction(toastProblem);
  const answering = useAnswering();
  const deleteBill = useDeleteBill();
  const [deleted, setDeleted] = useState(false);

  async function createNext(): Promise<void> {
    const done = await answering((answers) => createNextBill(ports, id, answers));
    if (done) announce(ports, done, nextBillNote(done));
  }

  async function remove(details: BillDetails): Promise<void> {
    if (!(await deleteBill(details))) return;
    setDeleted(true);
    navigation.goBack();
  }

  // Someone who has just deleted it needs no telling while the page slides away.
  if (query.data === null && !deleted) return <BillGone />;
  return (
    <Screen title={t('bill.detail')}>
      <Loaded query={query}>
        {(details) =>
          details?.bill.id === id && (
            <BillScreen
              details={details}
              today={today}
              onEdit={() => navigation.navigate('BillForm', { id })}
              onDelete={() => action.run(() => remove(details))}
              onCreateNext={() => action.run(createNext)}
              onOpenBill={(other) => navigation.replace('Bill', { id: other })}
              onEditPayment={(paymentId) => navigation.navigate('PaymentForm', { billId: id, paymentId })}
              onOpenReceipt={(attachment) => navigation.navigate('Receipt', { attachment })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
