export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  section: 24,
} as const;

export const radii = {
  tag: 4,
  control: 8,
  card: 12,
  tile: 16,
  glass: 20,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  tabBar: 52,
} as const;

export const ANIMATION_DURATION_MS = 200;
