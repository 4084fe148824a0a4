import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { dueKey } from '../../components/DueRow';
import { Inline, RowGroup } from '../../components/layout';
import { Heading, Txt } from '../../components/Txt';
import { formatMoney } from '../../i18n/format';
import type { HomeOverview } from '../../services/home';
import type { HomeSection } from '../../services/homeSections/section';
import { OpenRow, PaidRow, type OpenRowsProps } from './rows';
import { TalliedSection } from './TalliedSection';

interface BillSectionProps {
  section: HomeSection;
  overview: HomeOverview;
  children: ReactNode;
}

/** One of Home's four sections. Its count and total include the bills that are shown above it. */
export function BillSection({ section, overview, children }: BillSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, count, dueCount = count, totals, shownAbove, filter } = section;
  const title = t(`home.sections.${name}`, { count: overview.settings.dueSoonDays });
  const bills = dueCount > count ? t('home.duesOnBills', { count, dues: dueCount }) : t('counts.bills', { count });
  if (count === 0) {
    return (
      <Inline spread role="region" aria-label={title}>
        <Heading variant="strong" color="muted">
          {title}
        </Heading>
        <Txt variant="caption" color="muted">{`${bills} · ${formatMoney(0, overview.settings.currency)}`}</Txt>
      </Inline>
    );
  }

  return (
    <TalliedSection
      title={title}
      count={bills}
      totals={totals}
      color={name === 'overdue' ? 'overdue' : 'text'}
      note={shownAbove > 0 ? t('home.shownAbove', { count: shownAbove }) : undefined}
      action={
        <Button
          kind="text"
          label={t('home.seeAll')}
          name={t('home.seeAllOf', { section: title })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Bills', params: { filter: { ...filter } } })}
        />
      }
    >
      {children}
    </TalliedSection>
  );
}

export const SectionRows = memo(function SectionRows({
  section,
  overview,
  onPay,
}: OpenRowsProps & { section: HomeSection }): ReactNode {
  return (
    section.rows.length > 0 && (
      <RowGroup>
        {section.rows.map((row) =>
          Array.isArray(row) ? (
            <OpenRow key={row[0] && dueKey(row[0])} dues={row} overview={overview} onPay={onPay} />
          ) : (
            <PaidRow key={row.id} bill={row} overview={overview} />
          ),
        )}
      </RowGroup>
    )
  );
});
