import type { ReactNode } from 'react';
import type { FormLabels } from '../../components/FormScreen';
import type { Said } from '../../formats/ai/cautions';

export interface DraftProps<Drafted, Typed> {
  labels: FormLabels;
  intro: ReactNode;
  said: Said;
  /** Undefined when the reply was not of this kind, and the form starts empty. */
  drafted: Drafted | undefined;
  /** What this form held when the user last left it for the other. */
  typed: Typed | undefined;
  onTyped: (typed: Typed) => void;
  /** The other form's amount, for when this one has none. */
  otherAmount: string;
  /** Something was typed before this form opened, so leaving asks first. */
  isEdited: boolean;
}
