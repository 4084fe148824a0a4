import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Scroll } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { toastProblem, useAction } from '../../components/useAction';
import { useLock } from '../../context/lock';
import { useRecords } from '../../context/queries';
import { useServices } from '../../context/Services';
import { loadLock } from '../../services/lock';
import { LockChoices } from './LockChoices';

export function LockSettingsContainer(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const lock = useLock();
  const query = useRecords(['lock'], loadLock);
  const action = useAction(toastProblem);

  return (
    <Screen title={t('lock.title')}>
      <Loaded query={query}>
        {({ settings, ability }) => (
          <Scroll>
            {ability === 'unavailable' ? (
              <EmptyState icon="lock" title={t('lock.unavailable')} text={t('lock.unavailableHint')} />
            ) : (
              <LockChoices
                settings={settings}
                hasPasscode={ability === 'ready'}
                onChange={(changes) => action.run(() => lock.update(ports, changes))}
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
