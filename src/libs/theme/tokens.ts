export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The horizontal margin of every screen. */
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  input: 12,
  group: 16,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 56,
} as const;

export const shadows = {
  // The faint rim separates a dark control from the dark map.
  floating: {
    boxShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 10px rgba(0, 0, 0, 0.22)',
  },
} as const;
