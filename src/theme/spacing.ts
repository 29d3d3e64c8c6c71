export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  control: 12,
  note: 14,
  tile: 16,
  card: 18,
  group: 20,
  ticket: 22,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  roundButton: 46,
  cardPadding: 14,
  contentMaxWidth: 720,
  wideContentMaxWidth: 1180,
  formMaxWidth: 620,
  authMaxWidth: 440,
  columnPairMaxWidth: 980,
  railWidth: 92,
  expandedRailWidth: 232,
} as const;
