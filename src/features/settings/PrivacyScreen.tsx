import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Section } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { Txt } from '../../components/Txt';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Scroll>
        {(['stored', 'ai', 'move'] as const).map((topic) => (
          <Section key={topic} title={t(`privacy.${topic}Title`)}>
            <Txt>{t(`privacy.${topic}`)}</Txt>
            {topic === 'stored' && Platform.OS === 'web' && <Txt>{t('privacy.browser')}</Txt>}
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
