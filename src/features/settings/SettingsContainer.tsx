import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { toastProblem } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { useSettings } from '../../context/settings';
import type { Settings } from '../../domain/records';
import { describeError } from '../../i18n/problems';
import { logFailure } from '../../log/log';
import { updateSettings } from '../../services/settings';
import { SettingsScreen } from './SettingsScreen';

export function SettingsContainer(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const query = useSettings();
  // Shown ahead of the save, so that a second quick tap builds on the first.
  const [ahead, setAhead] = useState<Partial<Settings>>({});

  async function save(changes: Partial<Settings>): Promise<void> {
    const pending = { ...ahead, ...changes };
    setAhead(pending);
    try {
      await updateSettings(ports, changes);
      await query.refetch();
    } catch (error) {
      logFailure('save a setting', error);
      toastProblem(describeError(error));
    }
    setAhead((now) => (now === pending ? {} : now));
  }

  return (
    <Screen isTab title={t('tabs.Settings')}>
      <Loaded query={query}>
        {(settings) => (
          <SettingsScreen
            settings={{ ...settings, ...ahead }}
            onChange={(changes) => void save(changes)}
            onOpen={(page) => navigation.navigate(page)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
