import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Section } from '../../components/layout';
import { Screen, Scroll } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { t } from '../../i18n/t';

export function PrivacyScreen(): ReactElement {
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
