import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import { sumOf } from '../../domain/collections';
import { overdueAmount } from '../../domain/dues/dues';
import type { Bill } from '../../domain/records';
import { formatAmount, formatDay } from '../../i18n/format';

/** A series' bills all have one title, so it is easy to pay the wrong month. */
export function ArrearsNotice({ arrears }: { arrears: readonly Bill[] }): ReactElement | null {
  const { t } = useTranslation();
  const { today } = useServices();
  const navigation = useNavigation();
  const [oldest] = arrears;
  if (!oldest) return null;

  const amount = formatAmount(
    sumOf(arrears, (bill) => overdueAmount(bill, today)),
    { currency: oldest.currency, isEstimate: arrears.some(({ isEstimate }) => isEstimate) },
  );
  return (
    <Notice
      tone="soon"
      text={t('payment.earlierOverdue', { count: arrears.length, amount })}
      action={{
        label: t('payment.payEarlier', { day: formatDay(oldest.dueDate, today) }),
        onPress: () => navigation.dispatch(StackActions.replace('PaymentForm', { billId: oldest.id })),
      }}
    />
  );
}
