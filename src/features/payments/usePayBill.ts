import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { spendTap } from '../../components/taps/TapGuard';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import type { PayExtent } from '../../domain/ledger/paying';
import type { Bill } from '../../domain/records';
import { payBills } from '../../services/payments';
import { announcePayment } from './announcePayment';

/** Pays a bill with one tap, and offers Undo. An estimate asks for its real amount first. */
export function usePayBill(): (bill: Bill, extent: PayExtent) => void {
  const { ports } = useServices();
  const navigation = useNavigation();
  const { run } = useAction(toastProblem);

  return useCallback(
    (bill, extent) => {
      if (bill.isEstimate && (extent === 'balance' || bill.instalments.length === 0))
        return navigation.navigate('PaymentForm', { billId: bill.id, inFull: true });
      // The same button goes on to the next instalment or bill, perhaps while a second tap is still down.
      spendTap();
      run(async () => announcePayment(ports, await payBills(ports, [bill.id], { extent, shown: [bill] })), bill.id);
    },
    [ports, navigation, run],
  );
}
