/** Runs in the page. Finds controls without a role or a label, and small touch targets. */
export function findControlDefects(root: Element): string[] {
  const MIN_TARGET_SIZE = 44;
  const NATIVE_CONTROLS = 'button, a[href], input, textarea, select';
  const CONTROL_ROLES = [
    'button',
    'link',
    'checkbox',
    'radio',
    'switch',
    'tab',
    'menuitem',
    'slider',
  ];
  const selector = [
    NATIVE_CONTROLS,
    '[tabindex="0"]',
    ...CONTROL_ROLES.map((role) => `[role=${role}]`),
  ].join();

  function inspectControl(control: HTMLElement): string[] {
    const label = (
      control.ariaLabel ?? (control.matches('textarea') ? '' : control.innerText)
    ).trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    // As in WCAG, a link inside a sentence has no minimum size.
    const isInline = getComputedStyle(control).display === 'inline' && control.matches('[dir] > *');
    const defects = [];
    if (!label) defects.push('control without a label');
    if (!control.role && !control.matches(NATIVE_CONTROLS)) defects.push('control without a role');
    if (!isInline && Math.min(width, height) < MIN_TARGET_SIZE)
      defects.push(`touch target of ${width}x${height}`);
    const description = label || control.dataset.testid || control.localName;
    return defects.map((defect) => `${defect}: "${description.slice(0, 60)}"`);
  }

  return [...root.querySelectorAll<HTMLElement>(selector)]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest('[aria-hidden=true]'),
    )
    .flatMap(inspectControl);
}
