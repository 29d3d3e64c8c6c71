/**
 * SVG paths of the mark on a 100 × 100 canvas: a takeaway bag with a serrated edge, like Qatar's flag,
 * and the letter ت of تفضّل as its smile. `handle` and `bowl` are strokes; the others are fills.
 */
export const brandMark = {
  handle: 'M38 36V29a12 12 0 0 1 24 0v7',
  handleWidth: 5,
  bag: 'M26 30l6 5 6-5 6 5 6-5 6 5 6-5 6 5 6-5 4 45.4a8 8 0 0 1-8 8.6H30a8 8 0 0 1-8-8.6z',
  bowl: 'M35 58v2c0 7.5 5.5 11 15 11s15-3.5 15-11v-2',
  bowlWidth: 5.5,
  dots: 'M44.5 47.5l4.5 4.5-4.5 4.5-4.5-4.5zM55.5 47.5l4.5 4.5-4.5 4.5-4.5-4.5z',
  tileRadius: 26,
} as const;
