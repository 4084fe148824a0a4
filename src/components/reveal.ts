import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { GUTTER } from '../design/tokens';

export type Reveal = (views: readonly View[]) => void;

export const RevealContext = createContext<Reveal>(() => undefined);

/** Scrolls the page, if it must, to show the topmost of some views. */
export function useReveal(): Reveal {
  return useContext(RevealContext);
}

/** Long enough for the toast that comes with a new row to have taken its room. */
const SETTLE_MS = 150;

/** A ref for a row that is brought into sight when it is new. */
export function useRevealOnce(isNew: boolean): RefObject<View | null> {
  const reveal = useReveal();
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => ref.current && reveal([ref.current]), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isNew, reveal]);
  return ref;
}

function edgesOf(view: Pick<View, 'measureInWindow'>): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

export async function revealIn(scroll: ScrollView | null, content: View | null, views: readonly View[]): Promise<void> {
  const frame = scroll?.getNativeScrollRef();
  if (!scroll || !frame || !content) return;
  const [inSight, page, ...all] = await Promise.all([edgesOf(frame), edgesOf(content), ...views.map(edgesOf)]);
  const [first] = all.sort((a, b) => a.top - b.top);
  if (!first) return;
  const by = Math.min(first.top - GUTTER - inSight.top, Math.max(first.bottom + GUTTER - inSight.bottom, 0));
  if (by !== 0) scroll.scrollTo({ y: inSight.top - page.top + by });
}
