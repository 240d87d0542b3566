type Color = [red: number, green: number, blue: number, alpha: number];

/**
 * Runs in the page. Finds text below the WCAG AA contrast ratio against the backgrounds of its
 * ancestors. As in WCAG, disabled controls are exempt.
 */
export function findLowContrast(root: Element): string[] {
  const MIN_CONTRAST_RATIO = 4.5;
  const CANVAS_COLOR: Color = [255, 255, 255, 1];

  function parseColor(cssColor: string): Color {
    const [red = 0, green = 0, blue = 0, alpha = 1] = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    return [red, green, blue, alpha];
  }

  function compositeColors(top: Color, bottom: Color): Color {
    const bottomWeight = bottom[3] * (1 - top[3]);
    const alpha = top[3] + bottomWeight;
    const mixChannel = (index: 0 | 1 | 2) =>
      (top[index] * top[3] + bottom[index] * bottomWeight) / (alpha || 1);
    return [mixChannel(0), mixChannel(1), mixChannel(2), alpha];
  }

  /** The color on the screen of a pixel that is painted with `color` inside `element`. */
  function getDisplayedColor(color: Color, element: Element | null): Color {
    if (!element) return compositeColors(color, CANVAS_COLOR);
    const { backgroundColor, opacity } = getComputedStyle(element);
    const [red, green, blue, alpha] = compositeColors(color, parseColor(backgroundColor));
    return getDisplayedColor([red, green, blue, alpha * Number(opacity)], element.parentElement);
  }

  function getLuminance([red, green, blue]: Color): number {
    const linearizeChannel = (value: number) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return (
      0.2126 * linearizeChannel(red / 255) +
      0.7152 * linearizeChannel(green / 255) +
      0.0722 * linearizeChannel(blue / 255)
    );
  }

  function getContrastRatio(element: Element, pseudoElement?: string): number {
    const style = getComputedStyle(element, pseudoElement);
    const textColor = parseColor(element instanceof SVGElement ? style.fill : style.color);
    const text = getLuminance(getDisplayedColor(textColor, element));
    const background = getLuminance(getDisplayedColor([0, 0, 0, 0], element));
    return (Math.max(text, background) + 0.05) / (Math.min(text, background) + 0.05);
  }

  function getOwnText(element: Element): { text: string; pseudoElement?: string } {
    // A checkbox has the value "on", which is never drawn.
    if (element.matches('input[type=checkbox]')) return { text: '' };
    if (element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement) {
      return element.value
        ? { text: element.value }
        : { text: element.placeholder, pseudoElement: '::placeholder' };
    }
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return {
      text: textNodes
        .map((node) => node.data)
        .join('')
        .trim(),
    };
  }

  return [...root.querySelectorAll('*')].flatMap((element) => {
    const { text, pseudoElement } = getOwnText(element);
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!text || !isVisible || element.closest('[aria-disabled=true], :disabled')) return [];
    const ratio = getContrastRatio(element, pseudoElement);
    return ratio < MIN_CONTRAST_RATIO
      ? [`contrast of ${ratio.toFixed(2)}: "${text.slice(0, 60)}"`]
      : [];
  });
}
