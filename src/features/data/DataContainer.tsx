import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useDataStatus } from '../../context/data';
import { useServices } from '../../context/Services';
import type { PickedFile } from '../../formats/files';
import { ImportContainer } from '../import/ImportContainer';
import { useShell } from '../recovery/shell';
import type { RouteProps } from '../routes';
import { DataScreen } from './DataScreen';
import { PinnedJobReport } from './JobReport';
import { useDataActions } from './useDataActions';
import { useJob } from './useJob';

export function DataContainer({ route, navigation }: RouteProps<'Data'>): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { openRecovery } = useShell();
  const status = useDataStatus();
  const job = useJob();
  const [importing, setImporting] = useState<PickedFile[]>([]);

  async function pickImport(): Promise<null> {
    setImporting(await ports.documents.pick({ multiple: true }));
    return null;
  }
  const actions = { ...useDataActions(job), import: pickImport };

  const startArchive = useEffectEvent(() => job.run(actions.archive));
  const start = route.params?.start;
  useEffect(() => {
    if (!start) return;
    // Taken off the route, so that a browser's Forward button does not make another.
    navigation.setParams({ start: undefined });
    startArchive();
  }, [start, navigation]);

  // Shown in place, since picked files cannot travel as a route's parameters.
  if (importing.length > 0) return <ImportContainer files={importing} onClose={() => setImporting([])} />;
  return (
    <Screen title={t('data.title')}>
      <PinnedJobReport job={job} />
      <Loaded query={status}>
        {(data) => (
          <DataScreen
            status={data}
            busy={job.busy}
            onAction={(name) => job.run(actions[name])}
            onOpen={(screen) => navigation.navigate(screen)}
            onRepair={openRecovery}
          />
        )}
      </Loaded>
    </Screen>
  );
}
