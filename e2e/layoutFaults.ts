/** Runs in the page. Lists what is off the screen, the texts that are cut off, and the words split over two lines. */
export function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }) && element.getBoundingClientRect().width > 1,
    );
  // The strip of common bills scrolls sideways on purpose.
  const scrollsSideways = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const outside = shown('[dir="auto"], input, select, textarea, [role="button"]').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
  });
  const texts = shown('[dir="auto"]');
  const cut = texts.filter(
    (text) =>
      text.scrollWidth > text.clientWidth + 1 ||
      (getComputedStyle(text).webkitLineClamp !== 'none' && text.scrollHeight > text.clientHeight + 4),
  );

  const split = [];
  for (const text of texts) {
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      for (const { 0: word, index } of nodes.currentNode.data.matchAll(/\p{L}+|\$?\d[\d,.]*(\u00a0€)?/gu)) {
        const range = document.createRange();
        range.setStart(nodes.currentNode, index);
        range.setEnd(nodes.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          split.push({ word, text: text.textContent });
      }
    }
  }
  const nameOf = (element) => element.textContent || element.outerHTML.slice(0, 80);
  return { outside: outside.map(nameOf), cut: cut.map(nameOf), split };
}
