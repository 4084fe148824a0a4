import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress, useStepper } from '../../components/Progress';
import { Pinned, Screen, Scroll } from '../../components/Screen';
import { hideToast } from '../../components/Toasts';
import { Txt } from '../../components/Txt';
import { useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { DEFAULT_CHOICES, type ImportChoices, type ImportReport } from '../../formats/csv/plan';
import type { PickedFile } from '../../formats/files';
import { formatDay } from '../../i18n/format';
import { describeProblem } from '../../i18n/problems';
import { commitImport, previewImport, questionText, readCsvFiles, type ImportPreview } from '../../services/csv';
import { askToRemind } from '../../services/reminders';
import { ImportSummary } from './ImportSummary';

export function ImportContainer({ files, onClose }: { files: PickedFile[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const action = useAction();
  const { step, during } = useStepper();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [done, setDone] = useState<ImportReport | null>(null);
  // Back returns to the Data page, and waits for a running import.
  usePreventRemove(true, () => action.busy || onClose());

  function plan(choices: ImportChoices): void {
    action.run(() =>
      during(t('csv.reading'), async () =>
        setPreview(await previewImport(ports, preview?.tables ?? (await readCsvFiles(files)), choices)),
      ),
    );
  }
  const start = useEffectEvent(() => plan(DEFAULT_CHOICES));
  useEffect(() => start(), []);

  async function commit(shown: ImportPreview): Promise<void> {
    hideToast();
    setDone(await during(t('csv.importing'), (onProgress) => commitImport(ports, shown, onProgress)));
    void askToRemind(ports);
  }

  function content(): ReactElement | null {
    if (!preview) return action.problem ? <Button kind="tonal" label={t('actions.close')} onPress={onClose} /> : null;
    const { outcome, choices } = preview;
    if (done) {
      return (
        <>
          <Notice tone="primary" isAlert text={t('csv.doneTitle')} />
          <ImportSummary
            report={done}
            choices={choices}
            action={<Button label={t('actions.done')} onPress={onClose} />}
          />
        </>
      );
    }
    if (outcome.kind === 'question') {
      return (
        <>
          <Txt variant="strong">{describeProblem(questionText(outcome))}</Txt>
          {(['dayFirst', 'monthFirst'] as const).map((order) => (
            <Button
              key={order}
              kind="outlined"
              label={t(`csv.${order}`, { day: formatDay(outcome[order]) })}
              onPress={() => plan({ ...choices, dateOrders: { ...choices.dateOrders, [outcome.fileIndex]: order } })}
            />
          ))}
        </>
      );
    }
    const { rowCount, skipped } = outcome.report;
    return (
      <>
        <Notice tone="muted" text={t(rowCount > skipped.length ? 'csv.previewTitle' : 'csv.nothing')} />
        <ImportSummary
          report={outcome.report}
          choices={choices}
          onChoices={plan}
          action={
            <Button
              label={t('csv.confirm')}
              disabled={action.busy || rowCount === skipped.length}
              onPress={() => action.run(() => commit(preview))}
            />
          }
        />
      </>
    );
  }

  return (
    <Screen title={t('csv.import')}>
      {step && (
        <Pinned>
          <Progress step={step} />
        </Pinned>
      )}
      {action.problem && (
        <Pinned>
          <Notice tone="overdue" isAlert text={action.problem} />
        </Pinned>
      )}
      <Scroll>{content()}</Scroll>
    </Screen>
  );
}
