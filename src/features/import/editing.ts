import type { ImportChoices } from '../../formats/csv/choices';
import type { LayoutQuestion, OptionsQuestion } from '../../formats/csv/questions';
import type { SkippedRow } from '../../formats/csv/rows';

export type OnAnswer = (more: ImportChoices) => void;

/** A step that is opened from the preview, and leads back to it. */
export type Detour = LayoutQuestion | OptionsQuestion | ({ kind: 'cells' } & SkippedRow);

/** Given to a preview, whose choices can still change, and not to the report of a finished import. */
export interface Editing {
  choices: ImportChoices;
  choose: OnAnswer;
  open(detour: Detour): void;
}
