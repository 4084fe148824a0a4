import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Chip } from '../../components/StatusChip';
import { Heading, InBar, Txt } from '../../components/Txt';
import { PaletteContext, themedStyles, usePalette } from '../../design/theme';
import { DARK, LIGHT, type Palette } from '../../design/tokens';
import { daysBetween, FIRST_DAY } from '../../domain/calendar/days';
import type { Needed } from '../../domain/paydays/outlook';
import { formatDay, formatMoney } from '../../i18n/format';
import type { HomeOverview } from '../../services/home';
import { Shares } from '../calendar/Shares';
import { RunningChart } from './RunningChart';

/** The one card that is deep green in light and dark alike. */
const ON_GREEN: Palette = {
  ...DARK,
  card: DARK.band,
  fill: LIGHT.band,
  border: LIGHT.band,
  text: DARK.onBand,
  muted: LIGHT.primaryTint,
};

/** Answers "how much do I need?", once for each currency. */
export function Headline({ overview }: { overview: HomeOverview }): ReactElement {
  return (
    <PaletteContext value={ON_GREEN}>
      <HeadlineCard overview={overview} />
    </PaletteContext>
  );
}

function HeadlineCard({ overview }: { overview: HomeOverview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outlook, today, settings, awaitsReview } = overview;
  const [first, ...others] = outlook.needed;
  const title = t(outlook.payday ? 'home.beforePayday' : 'home.leftToPay');
  const daysToGo = daysBetween(today, outlook.until) + 1;
  return (
    <Card role="region" aria-label={title}>
      <View>
        <Inline spread gap={8}>
          <Heading variant="strong" color="primary">
            {title}
          </Heading>
          <InBar>
            <Chip tone="muted" icon="calendar" label={t('home.daysToGo', { count: daysToGo })} />
          </InBar>
        </Inline>
        {first ? (
          <Figure needed={first} title={title} overview={overview} />
        ) : (
          <Txt variant="amount">{formatMoney(0, settings.currency)}</Txt>
        )}
        {!first && !awaitsReview && (
          <Txt variant="caption" color="muted">
            {t('home.nothingDue', { day: formatDay(outlook.until, today) })}
          </Txt>
        )}
      </View>
      {awaitsReview && <Txt variant="caption">{t('home.awaitsReview')}</Txt>}
      {outlook.running && <RunningChart running={outlook.running} horizon={outlook} today={today} />}
      {first && <Shares total={first} overdue={first.overdue} />}
      {others.map((needed) => (
        <Stack key={needed.currency} gap={8} style={styles.other}>
          <Figure needed={needed} title={title} overview={overview} />
          <Shares total={needed} overdue={needed.overdue} />
        </Stack>
      ))}
    </Card>
  );
}

function Figure({ needed, title, overview }: { needed: Needed; title: string; overview: HomeOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { currency, remaining, count } = needed;
  const to = overview.outlook.until;
  const amount = formatMoney(remaining, currency);
  const caption = t('home.dueBy', { count, day: formatDay(to, overview.today) });
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${amount}, ${caption}`}
      onPress={() => navigation.navigate('Dues', { title, from: FIRST_DAY, to, currency, openOnly: true })}
      style={({ pressed }) => pressed && layout.pressed}
    >
      <Txt variant="amount">{amount}</Txt>
      <Inline gap={2}>
        <Txt variant="caption" color="muted">
          {caption}
        </Txt>
        <Icon name="chevron-right" color={palette.muted} size={14} />
      </Inline>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  other: { paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.border },
}));
