import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStepper, type Step } from '../../components/Progress';
import { hideToast, showToast } from '../../components/Toasts';
import { useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import { withChoices, type ImportChoices } from '../../formats/csv/choices';
import type { PickedFile } from '../../formats/files';
import {
  commitImport,
  previewImport,
  readCsvFiles,
  undoImport,
  type Imported,
  type ImportPreview,
} from '../../services/csv';
import { askToRemind } from '../../services/reminders';

export interface ImportFlow {
  preview: ImportPreview | undefined;
  /** How many questions lie behind the present step. */
  depth: number;
  imported: Imported | undefined;
  step: Step | null;
  busy: boolean;
  problem: string | null;
  /** Set while the files are being read, which can be given up. */
  cancel?: () => void;
  choose(more: ImportChoices): void;
  /** To the last question, or out of the import. */
  back(): void;
  commit(): void;
  undo(): void;
}

export function useImport(picked: readonly PickedFile[], onClose: () => void): ImportFlow {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { run, busy, problem } = useAction();
  const { step, during } = useStepper();
  const [trail, setTrail] = useState<ImportPreview[]>([]);
  const [imported, setImported] = useState<Imported>();
  const reading = useRef<AbortController>(null);
  const preview = trail.at(-1);

  function choose(more: ImportChoices): void {
    run(() => {
      const { signal } = (reading.current = new AbortController());
      return during(t('csv.reading'), async (onProgress) => {
        const files = preview?.files ?? (await readCsvFiles(picked));
        const next = await previewImport(ports, files, withChoices(preview?.choices ?? {}, more), {
          onProgress,
          signal,
        });
        if (next)
          setTrail([...trail.filter(({ outcome }) => outcome.kind !== 'plan' || next.outcome.kind !== 'plan'), next]);
        else if (!preview) onClose();
      });
    });
  }
  const start = useEffectEvent(() => choose({}));
  useEffect(() => start(), []);

  async function commit(shown: ImportPreview): Promise<void> {
    // An Undo still on show belongs to the records as they were.
    hideToast();
    setImported(await during(t('csv.importing'), (onProgress) => commitImport(ports, shown, onProgress)));
    void askToRemind(ports);
  }

  async function undo(done: Imported): Promise<void> {
    await during(t('csv.undoing'), (onProgress) => undoImport(ports, done, onProgress));
    showToast({ text: t('csv.undone') });
    onClose();
  }

  const cancel = step?.label === t('csv.reading') ? () => reading.current?.abort() : undefined;
  return {
    preview,
    depth: trail.length,
    imported,
    step,
    busy,
    problem,
    cancel,
    choose,
    back() {
      if (busy) cancel?.();
      else if (trail.length > 1 && !imported) setTrail(trail.slice(0, -1));
      else onClose();
    },
    commit: () => preview && run(() => commit(preview)),
    undo: () => imported && run(() => undo(imported)),
  };
}
