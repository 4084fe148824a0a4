import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Frame, Scroll } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { Heading, Txt } from '../../components/Txt';
import type { LaunchProblem } from '../../services/open';

interface RecoveryScreenProps {
  problem: LaunchProblem | 'damaged' | 'crash';
  /** SQLite's own words, for whoever helps with the repair. */
  detail?: string;
  onRetry: () => void;
  children?: ReactNode;
}

export function RecoveryScreen({ problem, detail, onRetry, children }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame
      bar={
        <Heading level={1} color="onBand" style={styles.title}>
          {t('appName')}
        </Heading>
      }
    >
      <Scroll>
        <EmptyState icon="life-buoy" title={t(`recovery.titles.${problem}`)} text={t(`recovery.messages.${problem}`)}>
          {problem !== 'damaged' && <Button label={t('actions.retry')} onPress={onRetry} />}
          {children}
          {problem === 'damaged' && <Button kind="text" label={t('recovery.putOff')} onPress={onRetry} />}
          {detail ? (
            <Txt variant="caption" color="muted" selectable style={layout.centered}>
              {detail}
            </Txt>
          ) : null}
        </EmptyState>
      </Scroll>
    </Frame>
  );
}

const styles = StyleSheet.create({ title: { paddingLeft: 8 } });
