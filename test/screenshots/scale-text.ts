interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Emulates the system's text size, which react-native-web ignores. It also drops
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from the element's React fiber.
 */
export function scaleText(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  // The dev entry derives `useWindowDimensions().fontScale` from the root font size.
  document.documentElement.style.fontSize = `${fontScale * 100}%`;

  function getMultiplier(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    // Nested text is a span, and inherits the limit of the text around it.
    let fiber: Fiber | null = entry?.[1].return;
    for (; fiber && fiber.type !== 'div'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function updateRules() {
    styleSheet.replaceSync('');
    const elements = [
      ...document.body.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
    ];
    const rules = elements.map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      // The declaration is invalid and ignored where the line height is `normal`.
      return `[data-scaled-text="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    elements.forEach((element, index) => element.setAttribute('data-scaled-text', String(index)));
    styleSheet.replaceSync(rules.join('\n'));
  }

  updateRules();
  // A resize changes the inline font size of tile text, which the rules would otherwise override.
  const affectsText = ({ attributeName, target }: MutationRecord) =>
    attributeName !== 'style' || (target as Element).hasAttribute('data-scaled-text');
  new MutationObserver((mutations) => mutations.some(affectsText) && updateRules()).observe(
    document.body,
    {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'style'],
    },
  );
}
