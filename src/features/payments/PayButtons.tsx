import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { amountDueNow } from '../../domain/dues/dues';
import type { Bill, Day } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';
import { usePayBill } from './usePayBill';

/** The main button pays the balance or, with instalments, what is due of it. */
export function PayButtons({ bill, today }: { bill: Bill; today: Day }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pay = usePayBill();
  const paysPart = bill.instalments.length > 0 && bill.remaining > 0;

  return (
    <Stack gap={8}>
      {paysPart && (
        <Button
          icon="check"
          label={t(bill.dueDate > today ? 'plan.payNext' : 'plan.payDue', {
            amount: formatMoney(amountDueNow(bill, today), bill.currency),
            day: formatDay(bill.dueDate, today),
          })}
          onPress={() => pay(bill, 'due')}
        />
      )}
      <Button
        kind={paysPart ? 'outlined' : 'filled'}
        icon={paysPart ? 'check-circle' : 'check'}
        label={t('payment.markPaid')}
        disabled={bill.remaining === 0}
        onPress={() => pay(bill, 'balance')}
      />
      <Button
        kind="tonal"
        icon="plus"
        label={t('payment.record')}
        onPress={() => navigation.navigate('PaymentForm', { billId: bill.id })}
      />
    </Stack>
  );
}
