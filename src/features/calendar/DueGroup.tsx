import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLines, rowName, type RowWords } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { dueKey } from '../../components/DueRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout';
import { PressRow } from '../../components/Row';
import { usePalette } from '../../design/theme';
import type { DayRange } from '../../domain/calendar/days';
import type { DueTotal } from '../../domain/dues/totals';
import { formatMoney } from '../../i18n/format';
import type { DuePage } from '../../services/calendar';
import type { RowContext } from '../../services/rowContext';
import { usePayBill } from '../payments/usePayBill';
import { ListedDue } from './ListedDue';

interface Span {
  /** Heads the screen that lists all its dues. */
  title: string;
  range: DayRange;
}

/** One currency's total over some days, leading to the dues behind it. */
export function TotalRow({ label, title, range, total }: Span & { label: string; total: DueTotal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { currency, count, expected, estimated } = total;
  const amount = formatMoney(total.amount, currency);
  const parts = [
    ['paid', total.amount - total.remaining],
    ['expected', expected],
    ['estimated', estimated],
  ] as const;
  const words: RowWords = {
    title: label,
    amount,
    spokenAmount: amount,
    state: t('counts.bills', { count }),
    tone: 'muted',
    details: parts.flatMap(([part, cents]) =>
      cents > 0 ? t(`calendar.parts.${part}`, { amount: formatMoney(cents, currency) }) : [],
    ),
  };
  return (
    <PressRow
      name={rowName(words)}
      leading={null}
      trailing={<Icon name="chevron-right" color={palette.muted} />}
      onPress={() => navigation.navigate('Dues', { title, ...range, currency })}
    >
      <AmountLines {...words} />
    </PressRow>
  );
}

interface DueGroupProps extends Span {
  page: DuePage;
  context: RowContext;
  /** Rows that go before the dues. */
  children: ReactNode;
}

/** The first dues of some days in one card, and the way to the rest. */
export function DueGroup({ title, range, page, context, children }: DueGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pay = usePayBill();
  return (
    <RowGroup>
      {children}
      {page.dues.map((due) => (
        <ListedDue key={dueKey(due)} due={due} context={context} onPay={pay} />
      ))}
      {page.dues.length < page.count && (
        <Button
          kind="text"
          label={t('home.seeAll')}
          name={t('home.seeAllOf', { section: title })}
          onPress={() => navigation.navigate('Dues', { title, ...range })}
        />
      )}
    </RowGroup>
  );
}
