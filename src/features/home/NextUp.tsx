import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Bar } from '../../components/Bar';
import { urgencyOf } from '../../components/BillRow';
import { Card, Inline, layout, Section, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { CategoryTile } from '../../components/Row';
import { Chip, STATUS_LOOKS } from '../../components/StatusChip';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { balanceOf } from '../../domain/bill/balance';
import type { Bill } from '../../domain/records';
import { formatBillTiming, formatMoney, sentence } from '../../i18n/format';
import type { HomeOverview } from '../../services/home';
import { PayButtons } from '../payments/PayButtons';

/** How long the card stays on a bill that was just paid, counted from the last touch. */
const HOLD_MS = 1200;

interface NextUpProps {
  overview: HomeOverview;
  onOpenBill: (id: string) => void;
}

export function NextUp({ overview, onOpenBill }: NextUpProps): ReactElement {
  const { t } = useTranslation();
  // Holding the card keeps the next bill's button from landing under a finger that is still tapping.
  const [held, setHeld] = useState<{ shown: Bill; paid: Bill } | null>(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const shown = held?.shown ?? overview.nextUp;
  return (
    <Section title={t('home.nextUp')}>
      {shown ? (
        <View>
          <BillCard
            overview={overview}
            bill={held?.paid ?? shown}
            keepsBar={shown.paidAmount > 0}
            onOpenBill={onOpenBill}
            onPaid={(paid) => setHeld({ shown, paid })}
          />
          {held && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="next-up-hold"
              style={StyleSheet.absoluteFill}
              onPress={() => setHeld({ ...held })}
            />
          )}
        </View>
      ) : (
        <Notice tone="primary" text={t('home.allPaid')} />
      )}
    </Section>
  );
}

interface BillCardProps extends NextUpProps {
  bill: Bill;
  keepsBar: boolean;
  onPaid: (paid: Bill) => void;
}

function BillCard({
  overview: { today, settings, categories },
  bill,
  keepsBar,
  onOpenBill,
  onPaid,
}: BillCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const tone = urgencyOf(bill, today, settings.dueSoonDays);
  const isPaid = bill.status === 'paid';
  const timing = isPaid ? t('home.justPaid') : sentence(formatBillTiming(bill, today));
  const amount = formatMoney(bill.remaining, bill.currency);
  return (
    <Card gap={14} style={{ borderColor: tone === 'muted' ? palette.outline : palette[tone] }}>
      <Pressable
        role="button"
        aria-label={`${bill.title}, ${t('bill.left', { amount })}, ${timing}`}
        onPress={() => onOpenBill(bill.id)}
        style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
      >
        <CategoryTile category={categories.find(({ id }) => id === bill.categoryId)} />
        <Stack gap={4} style={layout.grow}>
          <Inline spread gap={8}>
            <Txt variant="section" numberOfLines={2}>
              {bill.title}
            </Txt>
            <Txt variant="figure" color={tone === 'muted' ? 'text' : tone}>
              {amount}
            </Txt>
          </Inline>
          <Chip
            tone={tone}
            icon={STATUS_LOOKS[bill.status === 'partial' ? 'unpaid' : bill.status].icon}
            label={timing}
          />
        </Stack>
      </Pressable>
      {keepsBar && (
        <Bar height={6} name={t('bill.progress')} percent={balanceOf(bill, bill.paidAmount, today).progress} />
      )}
      <PayButtons bill={bill} onPaid={onPaid} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'center', gap: 12 } });
