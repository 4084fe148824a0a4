import { useEffect, type ReactNode } from 'react';
import { isNear, SECOND_TAP, type Point } from './secondTap';

interface Tap extends Point {
  control: HTMLElement;
  /** A list reuses a row for another bill, so the element alone does not say that it is the same control. */
  name: string | null;
  isSpent: boolean;
}

const CONTROL = 'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [tabindex="-1"]';

/** Lies on the spot while a tap there would go astray, so that nothing under it takes the focus or shows a press. */
const shield = document.createElement('div');
const size = `${2 * SECOND_TAP.reach}px`;
shield.style.cssText = `position: fixed; z-index: 2147483647; width: ${size}; height: ${size}; translate: -50% -50%`;
shield.hidden = true;
shield.onmousedown = (event) => event.preventDefault();

const changes = new MutationObserver(raiseShield);
let last: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let frame = 0;

function canRepeat({ x, y }: Point): boolean {
  if (!last || last.isSpent || last.control.ariaLabel !== last.name) return false;
  const topmost = document.elementsFromPoint(x, y).find((element) => element !== shield);
  return topmost?.closest(CONTROL) === last.control;
}

/** At once, since a tap may be queued behind the change. Whether it is needed shows once the page is laid out. */
function raiseShield(): void {
  shield.hidden = false;
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(() => (shield.hidden = !last || canRepeat(last)));
}

function guard(tap: Tap): void {
  last = tap;
  Object.assign(shield.style, { left: `${tap.x}px`, top: `${tap.y}px` });
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  clearTimeout(timer);
  timer = setTimeout(release, SECOND_TAP.withinMs);
}

function release(): void {
  last = null;
  shield.hidden = true;
  changes.disconnect();
}

/** The last tap has done its work, so that even the same control must not take it again. */
export function spendTap(): void {
  if (!last) return;
  guard({ ...last, isSpent: true });
  raiseShield();
}

function onPointerDown({ target }: PointerEvent): void {
  if (last && (target === shield || last.control.contains(target as Node))) guard(last);
  else release();
}

function onClick(event: MouseEvent): void {
  // From the keyboard, a screen reader or the forwarding below.
  if (event.detail === 0) return;
  const target = event.target as HTMLElement;
  if (!last || !isNear(last, event)) {
    const control = target.closest<HTMLElement>(CONTROL);
    return control ? guard({ x: event.x, y: event.y, control, name: control.ariaLabel, isSpent: false }) : release();
  }
  guard(last);
  const isRepeat = canRepeat(event);
  if (isRepeat && last.control.contains(target)) return;
  event.preventDefault();
  event.stopPropagation();
  if (isRepeat) last.control.click();
}

/** Takes the second half of a double tap for itself, when the first has put something else under the finger. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    // Outside the body, where raising it is not a change to the page.
    document.documentElement.append(shield);
    document.addEventListener('pointerdown', onPointerDown, { capture: true, signal: listening.signal });
    document.addEventListener('click', onClick, { capture: true, signal: listening.signal });
    return () => {
      listening.abort();
      release();
    };
  }, []);
  return children;
}
