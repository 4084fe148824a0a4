// Paper's parts in the app's colours. With no provider around the app, none of its code runs at launch.
import type { ComponentProps, ReactElement } from 'react';
import { Dialog as PaperDialog, Switch as PaperSwitch } from 'react-native-paper';
import { usePalette } from '../design/theme';
import { DARK } from '../design/tokens';

type DialogProps = ComponentProps<typeof PaperDialog>;

function usePaperTheme(): DialogProps['theme'] {
  const palette = usePalette();
  const { primary, onPrimary, card: surface, text: onSurface, scrim: backdrop } = palette;
  return { dark: palette === DARK, colors: { primary, onPrimary, surface, onSurface, backdrop } };
}

export function Dialog(props: DialogProps): ReactElement {
  return <PaperDialog {...props} theme={usePaperTheme()} />;
}

export function Switch(props: ComponentProps<typeof PaperSwitch>): ReactElement {
  return <PaperSwitch {...props} theme={usePaperTheme()} />;
}
