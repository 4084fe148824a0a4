import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Frame, Scroll } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { Heading, Txt } from '../../components/Txt';
import type { LaunchProblem } from '../../services/launch';

interface RecoveryScreenProps {
  problem: LaunchProblem | 'crash';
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
          <Button label={t('actions.retry')} onPress={onRetry} />
          {children}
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
