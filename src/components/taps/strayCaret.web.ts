/**
 * A field keeps the caret after losing the focus. Once the field is covered or gone,
 * Chromium searches the whole page for the caret's place at every frame and every press.
 */
export function dropStrayCaret(): void {
  const selection = getSelection();
  if (document.activeElement?.matches('button, [role]') && selection?.isCollapsed) selection.removeAllRanges();
}
