import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BillRow } from '../../components/BillRow';
import { Button } from '../../components/Button';
import { Card, Inline, layout, RowGroup, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Scroll } from '../../components/Screen';
import { Heading, Txt } from '../../components/Txt';
import type { Palette } from '../../design/tokens';
import { monthOf } from '../../domain/calendar/days';
import type { BillFilter } from '../../domain/search/filters';
import { formatMonth, formatTotals } from '../../i18n/format';
import type { HomeOverview, HomeSection, SectionName } from '../../services/home';
import { NoBills } from '../bills/NoBills';
import { NextUp } from './NextUp';

interface HomeScreenProps {
  overview: HomeOverview;
  onOpenBill: (id: string) => void;
  onAddBill: () => void;
  onOpenData: () => void;
  onSeeAll: (filter: BillFilter) => void;
}

export function HomeScreen(props: HomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { overview, onOpenBill, onAddBill, onOpenData } = props;
  if (overview.isEmpty) {
    return (
      <NoBills onAddBill={onAddBill}>
        <Button kind="text" label={t('home.haveRecords')} onPress={onOpenData} />
      </NoBills>
    );
  }

  return (
    <Scroll>
      <Stack gap={0} role="region" aria-label={t('home.leftThisMonth')}>
        <Heading variant="title">{formatMonth(monthOf(overview.today))}</Heading>
        <Inline spread>
          <Txt color="muted">{t('home.leftThisMonth')}</Txt>
          <Txt variant="figure" color="primary">
            {formatTotals(overview.leftThisMonth, overview.settings.currency).join(' · ')}
          </Txt>
        </Inline>
      </Stack>
      <NextUp overview={overview} onOpenBill={onOpenBill} />
      {overview.sections.map((section) => (
        <BillSection key={section.name} section={section} {...props} />
      ))}
      {overview.needsBackup && (
        <Notice
          tone="muted"
          text={t('home.backupPrompt')}
          action={{ label: t('home.backupAction'), onPress: onOpenData }}
        />
      )}
    </Scroll>
  );
}

const TOTAL_COLORS: Record<SectionName, keyof Palette> = {
  overdue: 'overdue',
  dueSoon: 'soon',
  partial: 'text',
  recentlyPaid: 'primary',
};

function BillSection({
  section,
  overview,
  onOpenBill,
  onSeeAll,
}: HomeScreenProps & { section: HomeSection }): ReactElement {
  const { t } = useTranslation();
  const { name, count, totals, bills, filter } = section;
  const { today, settings, categories } = overview;
  const title = t(`home.sections.${name}`, { days: t('counts.days', { count: settings.dueSoonDays }) });
  return (
    <Stack gap={8} role="region" aria-label={title}>
      <Inline gap={8}>
        <Stack gap={0} style={layout.grow}>
          <Heading>{title}</Heading>
          <Txt color="muted">
            {`${t('counts.bills', { count })} · `}
            <Txt variant="money" color={count > 0 ? TOTAL_COLORS[name] : 'muted'}>
              {formatTotals(totals, settings.currency).join(' · ')}
            </Txt>
          </Txt>
        </Stack>
        {count > 0 && (
          <Button
            kind="text"
            label={t('home.seeAll')}
            name={t('home.seeAllOf', { section: title })}
            onPress={() => onSeeAll(filter)}
          />
        )}
      </Inline>
      {count > 0 ? (
        <RowGroup>
          {bills.map((bill) => (
            <BillRow
              key={bill.id}
              bill={bill}
              category={categories.find(({ id }) => id === bill.categoryId)}
              today={today}
              dueSoonDays={settings.dueSoonDays}
              onOpen={onOpenBill}
            />
          ))}
        </RowGroup>
      ) : (
        <Card style={styles.nothing}>
          <Txt variant="caption" color="muted">
            {t(`home.nothing.${name}`)}
          </Txt>
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ nothing: { paddingVertical: 12 } });
