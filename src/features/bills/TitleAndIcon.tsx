import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BillTile } from '../../components/BillTile';
import { FormText } from '../../components/fields/bound';
import { Inline, layout, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../design/theme';
import { RADIUS, TOUCH } from '../../design/tokens';
import { BILL_ICONS } from '../../domain/bill/kinds';
import type { Category } from '../../domain/records';
import type { BillControl } from './billFormValues';

interface TitleAndIconProps {
  control: BillControl;
  categories: Category[];
  autoFocus?: boolean;
  onNext: () => void;
}

export function TitleAndIcon({ control, categories, autoFocus, onNext }: TitleAndIconProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const [title, categoryName] = useWatch({ control, name: ['title', 'category'] });
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  const category = categories.find(({ name }) => name === categoryName);

  return (
    <Stack gap={8}>
      <Inline gap={8} style={styles.row}>
        <View style={layout.grow}>
          <FormText
            control={control}
            name="title"
            label={t('billForm.title')}
            autoFocus={autoFocus}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={onNext}
          />
        </View>
        <Stack gap={6}>
          <Txt variant="label" aria-hidden>
            {t('billForm.icon')}
          </Txt>
          <Pressable
            role="button"
            aria-label={t('billForm.changeIcon')}
            aria-expanded={choosing}
            onPress={() => setChoosing(!choosing)}
            style={({ pressed }) => [styles.icon, styles.opener, pressed && layout.pressed]}
          >
            <BillTile bill={{ title, icon: value || null }} category={category} />
          </Pressable>
        </Stack>
      </Inline>
      {choosing && (
        <Inline wrap gap={2} role="group" aria-label={t('billForm.icon')}>
          {BILL_ICONS.map((icon) => (
            <Pressable
              key={icon}
              role="button"
              aria-label={t(`billForm.icons.${icon}`)}
              onPress={() => {
                onChange(icon);
                setChoosing(false);
              }}
              style={({ pressed }) => [styles.icon, icon === value && styles.opener, pressed && layout.pressed]}
            >
              <BillTile bill={{ title, icon }} category={category} />
            </Pressable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { alignItems: 'flex-start' },
  icon: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control + 3,
  },
  opener: { borderWidth: 1, borderColor: palette.outline },
}));
