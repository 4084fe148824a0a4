import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Tile } from '../../components/Row';
import { usePalette } from '../../design/theme';
import type { Payday } from '../../domain/records';
import { formatMoney } from '../../i18n/format';
import { formatRecurrence } from '../../i18n/recurrence';

export function PaydayRow({ payday, state }: { payday: Payday; state: string }): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const amount = payday.amount === null ? '' : formatMoney(payday.amount, payday.currency);
  return (
    <AmountRow
      title={payday.name}
      amount={amount}
      spokenAmount={amount}
      state={state}
      tone="primary"
      details={[formatRecurrence(payday.recurrence)]}
      leading={<Tile icon="briefcase" color={palette.primary} />}
      onPress={() => navigation.navigate('PaydayForm', { id: payday.id })}
    />
  );
}
