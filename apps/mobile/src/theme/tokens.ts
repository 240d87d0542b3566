export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  row: 56,
  formWidth: 560,
  contentWidth: 1040,
  /** From this window width, screens may use two columns. */
  wideBreakpoint: 720,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { enter: 220, exit: 160 } as const;
