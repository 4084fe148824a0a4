import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layout, Stack } from '../../components/layout';
import { PressRow } from '../../components/Row';
import { STATUS_LOOKS } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import type { CoveredPart } from '../../domain/bill/instalments';
import type { Day } from '../../domain/records';
import { formatDay, formatMoney } from '../../i18n/format';

const LOOKS = { covered: STATUS_LOOKS.paid, due: STATUS_LOOKS.unpaid, late: STATUS_LOOKS.overdue };

interface PartRowProps {
  part: CoveredPart;
  number: number;
  currency: string;
  today: Day;
  onEdit?: () => void;
}

export function PartRow({ part, number, currency, today, onEdit }: PartRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const state = part.remaining === 0 ? 'covered' : part.day < today ? 'late' : 'due';
  const { tone, icon } = LOOKS[state];
  const [day, amount] = [formatDay(part.day, today), formatMoney(part.amount, currency)];
  const isPartPaid = part.remaining > 0 && part.remaining < part.amount;
  const title = t('plan.part', { number });
  const details = [
    t(`plan.states.${state}`),
    ...(isPartPaid ? [t('bill.left', { amount: formatMoney(part.remaining, currency) })] : []),
  ];
  const name = [title, day, amount, ...details].join(', ');

  const mark = <Icon name={icon} color={palette[tone]} />;
  const words = (
    <>
      <Inline spread gap={8}>
        <Txt variant="strong">{day}</Txt>
        <Txt variant="money">{amount}</Txt>
      </Inline>
      <Txt variant="caption" color={tone}>
        {[title, ...details].join(' · ')}
      </Txt>
    </>
  );
  return onEdit ? (
    <PressRow
      name={name}
      onPress={onEdit}
      leading={mark}
      trailing={<Icon name="edit-2" size={16} color={palette.muted} />}
    >
      {words}
    </PressRow>
  ) : (
    <Inline accessible role="group" aria-label={name} style={styles.row}>
      {mark}
      <Stack gap={0} style={layout.grow}>
        {words}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
