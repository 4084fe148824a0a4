import { useRef, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Stack } from '../../components/layout';
import { useReveal } from '../../components/reveal';

/** Scrolls the page, if it must, to show its children when they first appear. */
export function InSight({ children }: { children: ReactNode }): ReactElement {
  const reveal = useReveal();
  const view = useRef<View>(null);
  const shown = useRef(false);
  function onLayout(): void {
    if (view.current && !shown.current) reveal([view.current]);
    shown.current = true;
  }
  return (
    <Stack gap={8} ref={view} onLayout={onLayout}>
      {children}
    </Stack>
  );
}
