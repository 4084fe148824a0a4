import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { useServices } from '../../context/Services';
import type { CategoriesById } from '../../context/settings';
import { monthSpan } from '../../domain/calendar/days';
import type { CurrencyStatistics } from '../../domain/statistics/byCurrency';
import { QuietLine } from './QuietLine';
import { ShareBars } from './ShareBars';
import { monthWords } from './words';

interface CategoryBreakdownProps {
  figures: CurrencyStatistics;
  categories: CategoriesById;
}

export const CategoryBreakdown = memo(function CategoryBreakdown({
  figures,
  categories,
}: CategoryBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, total } = figures;
  const month = monthWords(total.key, useServices().today);

  function open(categoryId: string, category: string): void {
    const title = t('statistics.categoryTitle', { category, month });
    navigation.navigate('Dues', { ...monthSpan(total.key), title, currency, categoryId });
  }
  return (
    <Section title={t('statistics.categories')}>
      {total.count > 0 ? (
        <RowGroup>
          <ShareBars
            by="categoryId"
            parts={figures.categories}
            currency={currency}
            categories={categories}
            onOpen={open}
          />
        </RowGroup>
      ) : (
        <QuietLine text={t('statistics.noneDue', { month })} />
      )}
    </Section>
  );
});
