import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Progress, useStepper } from '../../components/Progress';
import { Pinned, Screen } from '../../components/Screen';
import { Loaded } from '../../components/states';
import { useAction } from '../../components/useAction';
import { useRecords } from '../../context/queries';
import { useServices } from '../../context/Services';
import type { PickedFile } from '../../formats/files';
import { loadDataStatus } from '../../services/backup';
import { DataScreen } from './DataScreen';
import { ImportContainer } from './ImportContainer';
import { useDataActions, type DataAction } from './useDataActions';

export function DataContainer(): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const status = useRecords(['data'], loadDataStatus);
  const action = useAction();
  const stepper = useStepper();
  const actions = useDataActions(stepper);
  const [outcome, setOutcome] = useState<string | null>(null);
  const [importing, setImporting] = useState<PickedFile[]>([]);

  function run(name: DataAction): void {
    action.run(async () => {
      setOutcome(null);
      setOutcome(await actions[name]());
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
      {action.problem && (
        <Pinned>
          <Notice tone="overdue" isAlert text={action.problem} />
        </Pinned>
      )}
      {outcome && (
        <Pinned>
          <Notice tone="primary" isAlert text={outcome} />
        </Pinned>
      )}
      <Loaded query={status}>
        {(data) => (
          <DataScreen status={data} busy={action.busy} onAction={run} onImport={() => action.run(pickImport)} />
        )}
      </Loaded>
    </Screen>
  );
}
