import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Inline, layout, Stack } from '../../components/layout';
import { InBar, Txt } from '../../components/Txt';
import type { CategoriesById } from '../../context/settings';
import { stepRange, unitOf, type PaymentFilter } from '../../domain/search/paymentFilter';
import { formatPeriod, narrowingsOf } from '../../i18n/paymentFilter';
import { PaymentFilterSheet } from './PaymentFilterSheet';

interface PaymentControlsProps {
  filter: PaymentFilter;
  categories: CategoriesById;
  onChange: (filter: PaymentFilter) => void;
}

export function PaymentControls({ filter, categories, onChange }: PaymentControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const unit = unitOf(filter);
  const narrowings = narrowingsOf(filter, categories.get(filter.categoryId ?? ''));
  const step = (count: number) => (): void => onChange({ ...filter, ...stepRange(filter, count) });

  return (
    <Stack gap={4}>
      <InBar>
        <Inline spread gap={0}>
          <Inline gap={0} role="group" aria-label={t('paymentList.period')} style={styles.period}>
            {unit && <IconButton icon="chevron-left" name={t(`paymentList.previous.${unit}`)} onPress={step(-1)} />}
            <Txt variant="strong" aria-live="polite" style={[styles.words, unit && layout.centered]}>
              {formatPeriod(filter)}
            </Txt>
            {unit && <IconButton icon="chevron-right" name={t(`paymentList.next.${unit}`)} onPress={step(1)} />}
          </Inline>
          <Button
            kind="text"
            icon="filter"
            label={t('paymentList.filters')}
            onPress={() => setChoosing(true)}
            style={layout.trailing}
          />
        </Inline>
      </InBar>
      {narrowings.length > 0 && (
        <Inline wrap gap={8}>
          {narrowings.map(({ field, label }) => (
            <Button
              key={field}
              kind="tonal"
              icon="x"
              label={label}
              name={t('paymentList.remove', { filter: label })}
              onPress={() => onChange({ ...filter, [field]: undefined })}
            />
          ))}
        </Inline>
      )}
      {isChoosing && (
        <PaymentFilterSheet
          initial={filter}
          categories={categories}
          onApply={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ period: { flexGrow: 1, maxWidth: '100%' }, words: { flexGrow: 1 } });
