import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';

export function Waiting({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline>
      <ActivityIndicator aria-label={t('loading')} color={usePalette().primary} />
      <Txt aria-live="polite" style={layout.grow}>
        {t('ai.waiting')}
      </Txt>
      <Button kind="outlined" label={t('actions.cancel')} onPress={onCancel} />
    </Inline>
  );
}
