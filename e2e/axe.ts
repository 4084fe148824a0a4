import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './fixtures';

export async function graveViolations({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

export async function expectAccessible(app) {
  expect(await graveViolations(app)).toEqual([]);
}

/** Colours are right only once fades have ended. */
export function expectAccessibleAtRest(app) {
  return expect.poll(() => graveViolations(app), { timeout: 30_000 }).toEqual([]);
}
