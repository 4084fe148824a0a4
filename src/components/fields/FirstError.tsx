import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import { useReveal } from '../reveal';

const Context = createContext<Set<View> | null>(null);

/** A ref for the view that shows this error, by which a failed Save brings it into sight. */
export function useErrorSpot(error: string | undefined): RefObject<View | null> {
  const spots = useContext(Context);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!error || !view) return;
    spots?.add(view);
    return () => void spots?.delete(view);
  }, [error, spots]);
  return ref;
}

/** Scrolls to the first error among its fields after each try at saving. */
export function FirstError({ tries, children }: { tries: number; children: ReactNode }): ReactElement {
  const [spots] = useState(() => new Set<View>());
  const reveal = useReveal();
  useEffect(() => {
    // A frame later, a folded part of the form has opened to show its error.
    const frame = requestAnimationFrame(() => spots.size > 0 && reveal([...spots]));
    return () => cancelAnimationFrame(frame);
  }, [tries, spots, reveal]);
  return <Context value={spots}>{children}</Context>;
}
