import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Progress, useStepper } from '../../components/Progress';
import { Pinned, Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useTask } from '../../components/useTask';
import { useServices } from '../../context/Services';
import { useRecords } from '../../context/queries';
import type { PickedFile } from '../../formats/files';
import { t } from '../../i18n/t';
import { loadDataStatus } from '../../services/backup';
import { DataScreen } from './DataScreen';
import { ImportContainer } from './ImportContainer';
import { useDataActions, type DataAction } from './useDataActions';

export function DataContainer(): ReactElement {
  const { ports } = useServices();
  const status = useRecords(['data'], loadDataStatus);
  const task = useTask();
  const stepper = useStepper();
  const actions = useDataActions(stepper);
  const [outcome, setOutcome] = useState<string | null>(null);
  const [importing, setImporting] = useState<PickedFile[]>([]);

  function run(action: DataAction): void {
    task.run(async () => {
      setOutcome(null);
      setOutcome(await actions[action]());
    });
  }

  async function pickImport(): Promise<void> {
    setOutcome(null);
    setImporting(await ports.documents.pick({ multiple: true }));
  }

  // Shown in place, since picked files cannot travel as a route's parameters.
  if (importing.length > 0) return <ImportContainer files={importing} onClose={() => setImporting([])} />;
  return (
    <Screen title={t('data.title')}>
      {stepper.step && (
        <Pinned>
          <Progress step={stepper.step} />
        </Pinned>
      )}
      {task.problem && (
        <Pinned>
          <Notice tone="overdue" isAlert text={task.problem} />
        </Pinned>
      )}
      {outcome && (
        <Pinned>
          <Notice tone="primary" isAlert text={outcome} />
        </Pinned>
      )}
      <Loaded query={status}>
        {(data) => <DataScreen status={data} busy={task.busy} onAction={run} onImport={() => task.run(pickImport)} />}
      </Loaded>
    </Screen>
  );
}
