import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { paidFor } from '../../components/dueWords';
import { Tile } from '../../components/Row';
import { useServices } from '../../context/Services';
import { usePalette } from '../../design/theme';
import type { PaymentLine } from '../../domain/search/paymentFilter';
import { excerpt } from '../../domain/text';
import { formatAmount, formatDay } from '../../i18n/format';
import { t } from '../../i18n/t';
import { METHOD_ICONS } from '../payments/methodIcons';

export const PaymentRow = memo(function PaymentRow({ line }: { line: PaymentLine }): ReactElement {
  const navigation = useNavigation();
  const { today } = useServices();
  const amount = formatAmount(line.amount, line);
  const details: string[] = [t(`method.${line.method}`)];
  if (line.automatic) details.push(t('paymentList.automatic'));
  if (line.reference) details.push(excerpt(line.reference));
  return (
    <AmountRow
      title={line.title}
      amount={amount}
      spokenAmount={amount}
      state={formatDay(line.paidOn, today)}
      tone="muted"
      details={[...details, ...paidFor(line.dueDate, line.paidOn, today)]}
      leading={<Tile icon={METHOD_ICONS[line.method]} color={usePalette().primary} />}
      onPress={() => navigation.navigate('Bill', { id: line.billId })}
    />
  );
});
