import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { BillTile } from '../../components/BillTile';
import { Button } from '../../components/Button';
import { RowGroup, Section } from '../../components/layout';
import { Loaded } from '../../components/states';
import type { CategoriesById } from '../../context/settings';
import { usePriceRises } from '../../context/statistics';
import { monthOf } from '../../domain/calendar/days';
import type { Category, Cents } from '../../domain/records';
import type { PriceRise } from '../../domain/statistics/priceRises';
import { formatMoney, formatShortMonth } from '../../i18n/format';
import { QuietLine } from './QuietLine';

const FIRST_ROWS = 4;
const MORE_ROWS = 12;

interface PriceRisesProps {
  currency: string;
  categories: CategoriesById;
}

export const PriceRises = memo(function PriceRises({ currency, categories }: PriceRisesProps): ReactElement {
  const { t } = useTranslation();
  const [rows, setRows] = useState(FIRST_ROWS);
  return (
    <Section title={t('statistics.rises')}>
      <Loaded query={usePriceRises()}>
        {(all) => {
          const rises = all.filter(({ series }) => series.currency === currency);
          if (rises.length === 0) return <QuietLine text={t('statistics.noRises')} />;
          return (
            <RowGroup>
              {rises.slice(0, rows).map((rise) => (
                <RiseRow key={rise.series.id} rise={rise} category={categories.get(rise.series.categoryId)} />
              ))}
              {rises.length > rows && (
                <Button kind="text" label={t('statistics.moreRises')} onPress={() => setRows(rows + MORE_ROWS)} />
              )}
            </RowGroup>
          );
        }}
      </Loaded>
    </Section>
  );
});

function RiseRow({ rise, category }: { rise: PriceRise; category: Category | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { series, since, percent } = rise;
  const money = (cents: Cents): string => formatMoney(cents, series.currency);
  const prices = { from: money(rise.from), to: money(rise.to) };
  const perYear = t('statistics.risePerYear', { amount: money(rise.perYear) });
  return (
    <AmountRow
      title={series.title}
      amount={perYear}
      spokenAmount={perYear}
      state={percent > 0 ? t('statistics.risePercent', { percent }) : t('statistics.riseSlight')}
      tone="soon"
      icon="trending-up"
      details={[t('statistics.rise', prices), since ? formatShortMonth(monthOf(since)) : t('statistics.riseOnAverage')]}
      leading={<BillTile bill={series} category={category} />}
      onPress={() => navigation.navigate('Series', { id: series.id })}
    />
  );
}
