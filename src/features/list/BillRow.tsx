import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { RowWords } from '../../components/AmountRow';
import { AmountLines, AmountRow, rowName } from '../../components/AmountRow';
import { BillTile } from '../../components/BillTile';
import { dueWords } from '../../components/dueWords';
import { Icon } from '../../components/Icon';
import { layout, Stack } from '../../components/layout';
import { pressOnSpace } from '../../components/pressOnSpace';
import { themedStyles, usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import type { Category, Day } from '../../domain/records';
import type { ListedRow } from '../../domain/search/listing';
import { formatMoney } from '../../i18n/format';
import { t } from '../../i18n/t';

interface BillRowProps {
  row: ListedRow;
  category: Category | undefined;
  today: Day;
  dueSoonDays: number;
  isSelected: boolean;
  /** Given while bills are being selected. */
  onToggle: ((id: string) => void) | undefined;
}

function billWords(row: ListedRow, today: Day, dueSoonDays: number): RowWords {
  const { company, amount, remaining, currency, autopay } = row.source;
  const words = dueWords(row, today, dueSoonDays);
  const more = [
    row.dueCount > 1 && t('home.instalments', { count: row.dueCount }),
    row.remaining < row.overdue && t('list.overdueInAll', { amount: formatMoney(row.overdue, currency) }),
    Math.max(row.remaining, row.overdue) < remaining &&
      t('list.leftInAll', { amount: formatMoney(remaining, currency) }),
    remaining === 0 && row.amount < amount && t('list.wholeBill', { amount: formatMoney(amount, currency) }),
    row.remaining === 0 && autopay && t('dues.autopay'),
    company ?? false,
  ];
  return { ...words, details: [...words.details, ...more.filter((detail) => typeof detail === 'string')] };
}

export const BillRow = memo(function BillRow({
  row,
  category,
  today,
  dueSoonDays,
  isSelected,
  onToggle,
}: BillRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const { id } = row.source;
  const words = billWords(row, today, dueSoonDays);
  if (!onToggle || row.remaining === 0) {
    const tile = <BillTile bill={row.source} category={category} />;
    return <AmountRow {...words} leading={tile} onPress={() => navigation.navigate('Bill', { id })} />;
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={rowName(words)}
      aria-checked={isSelected}
      {...pressOnSpace(() => onToggle(id))}
      style={({ pressed }) => [styles.row, (isSelected || pressed) && styles.selected]}
    >
      <View style={[styles.box, isSelected && styles.ticked]}>
        {isSelected && <Icon name="check" color={palette.onPrimary} size={16} />}
      </View>
      <Stack gap={2} style={layout.grow}>
        <AmountLines {...words} />
      </Stack>
    </Pressable>
  );
});

// The box takes the room of the tile that it replaces, so no row moves when selecting starts.
const useStyles = themedStyles((palette) => ({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 12 },
  selected: { backgroundColor: palette.fill },
  box: {
    width: 24,
    height: 24,
    marginLeft: 8,
    marginRight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  ticked: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
