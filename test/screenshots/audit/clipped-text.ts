/**
 * Runs in the page. Finds text that is cut off, leaves the box that it is drawn on, or breaks
 * inside a word. Text that contains one of `userTexts` may end in an ellipsis and break anywhere.
 */
export function findClippedText(root: Element, userTexts: string[]): string[] {
  const TOLERANCE = 1;
  // A text rectangle spans the font's ascent and descent, which exceed the glyphs.
  const VERTICAL_TOLERANCE_RATIO = 0.2;

  function getTextRectangles(node: Text, startOffset = 0, endOffset = node.length) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function hasBrokenWord(node: Text): boolean {
    return [...node.data.matchAll(/\p{L}{2,}|\d[\d.,]*\d/gu)].some(({ 0: word, index }) => {
      const lineTops = getTextRectangles(node, index, index + word.length).map(({ top }) => top);
      return new Set(lineTops).size > 1;
    });
  }

  function isOutOfBounds(words: DOMRect[], parent: Element): boolean {
    let canScrollX = false;
    let canScrollY = false;
    let isInFlow = true;
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      canScrollX ||= /auto|scroll/.test(style.overflowX);
      canScrollY ||= /auto|scroll/.test(style.overflowY);
      const isPainted = isInFlow && style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (style.position === 'absolute') isInFlow = false;
      if (!isPainted && style.overflow === 'visible') continue;

      const box = element.getBoundingClientRect();
      const hasOverflow = words.some(({ left, right, top, bottom, height }) => {
        const overflowX = Math.max(box.left - left, right - box.right);
        const overflowY = Math.max(box.top - top, bottom - box.bottom);
        return (
          (!canScrollX && overflowX > TOLERANCE) ||
          (!canScrollY && overflowY > height * VERTICAL_TOLERANCE_RATIO)
        );
      });
      if (hasOverflow) return true;
    }
    return false;
  }

  function findEllipsis(parent: Element): Element | undefined {
    const block = parent.closest('div, h1, h2, h3') ?? parent;
    const { textOverflow, webkitLineClamp } = getComputedStyle(block);
    const isLineClamped = webkitLineClamp !== 'none' && block.scrollHeight > block.clientHeight + 4;
    const isLineCut = textOverflow === 'ellipsis' && block.scrollWidth > block.clientWidth;
    return isLineClamped || isLineCut ? block : undefined;
  }

  function inspectText(node: Text, parent: Element): string | undefined {
    const isUserText = (element: Element) =>
      userTexts.some((text) => element.textContent.includes(text));
    const truncatedBlock = findEllipsis(parent);
    if (truncatedBlock) return isUserText(truncatedBlock) ? undefined : 'truncated text';
    // Word by word, because a space at the end of a line may hang outside its box.
    const words = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
      getTextRectangles(node, index, index + word.length),
    );
    if (isOutOfBounds(words, parent)) return 'clipped text';
    if (!isUserText(parent) && hasBrokenWord(node)) return 'line break inside a word';
  }

  return [root, ...root.querySelectorAll('*')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .flatMap((element) =>
      [...element.childNodes].flatMap((node) => {
        const defect = node instanceof Text && inspectText(node, element);
        return defect ? [`${defect}: "${element.textContent.slice(0, 60)}"`] : [];
      }),
    );
}
