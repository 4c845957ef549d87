export const RADII = {
  recordBadge: 6,
  segment: 10,
  smallTile: 12,
  control: 14,
  card: 20,
  hero: 28,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 48;
export const BLOCK_GAP = 12;
export const PHONE_GUTTER = 16;
export const TABLET_GUTTER = 20;
/** From this window width the tab bar becomes a rail. */
export const TABLET_MIN_WIDTH = 900;
export const RAIL_MARGIN = 12;
/** Includes RAIL_MARGIN. */
export const RAIL_WIDTH = 100;
/** The width of forms, feeds and sheets in a wide window. */
export const MAX_CONTENT_WIDTH = 720;
