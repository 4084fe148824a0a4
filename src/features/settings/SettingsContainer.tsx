import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { toastProblem } from '../../components/useTask';
import { useServices } from '../../context/Services';
import { useRecords, useSettings } from '../../context/queries';
import type { Settings } from '../../domain/records';
import { describeError } from '../../i18n/problems';
import { t } from '../../i18n/t';
import { openSystemSettings } from '../../native/systemSettings';
import { bestEffort } from '../../services/ports';
import { askToRemind } from '../../services/reminders';
import { updateSettings } from '../../services/settings';
import { SettingsScreen } from './SettingsScreen';

export function SettingsContainer(): ReactElement {
  const { ports } = useServices();
  const navigation = useNavigation();
  const query = useSettings();
  const permission = useRecords(['permission'], () => ports.reminders.permissionStatus()).data;
  // Shown ahead of the save, so that a second quick tap builds on the first.
  const [ahead, setAhead] = useState<Partial<Settings>>({});

  async function save(changes: Partial<Settings>): Promise<void> {
    const pending = { ...ahead, ...changes };
    setAhead(pending);
    try {
      await updateSettings(ports, changes);
      await query.refetch();
    } catch (error) {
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
            permission={permission}
            onChange={(changes) => void save(changes)}
            onAllow={() => void askToRemind(ports)}
            onSystemSettings={() => void bestEffort(openSystemSettings)}
            onOpen={(page) => navigation.navigate(page)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
