import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { onDemand } from '../onDemand';

export interface SheetProps {
  title: string;
  /** Beside the title, where the keyboard cannot cover it. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet library and its animation engine are the largest part of the app, so they load after launch. */
export const sheetCode = onDemand(() => import('./SheetPanel'));

const Panel = sheetCode.component((module) => module.SheetPanel);

/** Open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  );
}
