import { showToast } from '../components/Toasts';
import { t } from '../i18n/t';
import { changedNothing, type Done } from '../services/act';
import type { Ports } from '../services/ports';
import { letUndoPass, undo } from '../services/undo';

/** Says what an action did, and offers Undo. */
export function announce(ports: Ports, done: Done, text: string): void {
  if (changedNothing(done)) return;
  showToast({
    text,
    async undo() {
      await undo(ports, done);
      showToast({ text: t('questions.undone') });
    },
    onUndoPassed: () => void letUndoPass(ports, done),
  });
}
