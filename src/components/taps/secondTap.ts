export interface Point {
  x: number;
  y: number;
}

/** A tap this soon after another, and within this reach of it, is the same finger tapping twice. */
export const SECOND_TAP = { withinMs: 450, reach: 24 } as const;

export function isNear(a: Point, b: Point): boolean {
  return Math.abs(a.x - b.x) <= SECOND_TAP.reach && Math.abs(a.y - b.y) <= SECOND_TAP.reach;
}
