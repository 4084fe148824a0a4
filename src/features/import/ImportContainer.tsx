import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Pinned, Screen, Scroll } from '../../components/Screen';
import type { ImportChoices } from '../../formats/csv/choices';
import { changesAnything } from '../../formats/csv/report';
import type { PickedFile } from '../../formats/files';
import { ColumnsStep } from './ColumnsStep';
import { CorrectRow } from './CorrectRow';
import type { Detour } from './editing';
import { ImportSummary } from './ImportSummary';
import { MatchStep, OptionsStep, PassedStep } from './QuestionSteps';
import { useImport } from './useImport';

/** A bar that came and went for each switch in the preview would make the page jump. */
const QUICK_READING_MS = 250;

export function ImportContainer({ files, onClose }: { files: PickedFile[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const flow = useImport(files, onClose);
  const { preview, imported, step, busy, problem, cancel } = flow;
  const [detour, setDetour] = useState<Detour>();
  const [isSlow] = useDebounce(busy, QUICK_READING_MS);
  usePreventRemove(true, () => (detour ? setDetour(undefined) : flow.back()));

  function choose(more: ImportChoices): void {
    if (busy) return;
    setDetour(undefined);
    flow.choose(more);
  }

  function content(): ReactElement | null {
    if (!preview) return problem ? <Button kind="tonal" label={t('actions.close')} onPress={onClose} /> : null;
    // Drawing the preview again at each step of the bar would slow the writing down.
    if (step && !cancel) return null;
    if (imported) {
      return (
        <ImportSummary report={imported.report} notice={<Notice tone="primary" isAlert text={t('csv.doneTitle')} />}>
          <Inline wrap>
            <Button
              kind="outlined"
              style={layout.share}
              label={t('actions.undo')}
              disabled={busy}
              onPress={flow.undo}
            />
            <Button style={layout.share} label={t('actions.done')} disabled={busy} onPress={onClose} />
          </Inline>
        </ImportSummary>
      );
    }
    const shown = detour ?? preview.outcome;
    switch (shown.kind) {
      case 'plan': {
        const hasChanges = changesAnything(shown.report);
        return (
          <ImportSummary
            report={shown.report}
            notice={<Notice tone="muted" text={t(hasChanges ? 'csv.previewTitle' : 'csv.nothing')} />}
            editing={{ choices: preview.choices, choose, open: setDetour }}
          >
            <Button label={t('csv.confirm')} disabled={busy || !hasChanges} onPress={flow.commit} />
          </ImportSummary>
        );
      }
      case 'cells':
        return <CorrectRow skipped={shown} onAnswer={choose} />;
      case 'layout':
        return <ColumnsStep question={shown} onAnswer={choose} />;
      case 'match':
        return <MatchStep {...shown} onAnswer={choose} />;
      case 'passed':
        return <PassedStep {...shown} onAnswer={choose} />;
      default:
        return <OptionsStep question={shown} onAnswer={choose} />;
    }
  }

  return (
    <Screen title={t('csv.import')}>
      {step && (!cancel || !preview || isSlow) && (
        <Pinned>
          <Progress step={step} />
          {cancel && <Button kind="text" label={t('actions.cancel')} onPress={cancel} />}
        </Pinned>
      )}
      {problem && (
        <Pinned>
          <Notice tone="overdue" isAlert text={problem} />
        </Pinned>
      )}
      {/* Each step starts at its top, with nothing left over from the last. */}
      <Scroll key={`${flow.depth} ${detour?.kind} ${Boolean(imported)}`}>{content()}</Scroll>
    </Screen>
  );
}
