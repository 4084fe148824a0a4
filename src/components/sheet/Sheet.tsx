import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useIsCovered } from '../covered';
import { layout } from '../layout';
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
  const covered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* A Modal lies above the app lock. It stays mounted, so that typed text survives. */}
      <View aria-hidden={covered} style={[layout.fill, covered && layout.covered]}>
        <Panel {...props} />
      </View>
    </Modal>
  );
}
