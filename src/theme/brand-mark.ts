/**
 * SVG paths of the mark on a 100 × 100 canvas: a takeaway bag with a serrated edge, like Qatar's flag,
 * and the letter ت of تفضّل as its smile. `handle` and `bowl` are strokes; the others are fills.
 */
export const brandMark = {
  handle: 'M38 36V29a12 12 0 0 1 24 0v7',
  handleWidth: 5,
  bag: 'M26 30l6 5 6-5 6 5 6-5 6 5 6-5 6 5 6-5 4 45.4a8 8 0 0 1-8 8.6H30a8 8 0 0 1-8-8.6z',
  bowl: 'M35 59c0 8 5.5 12 15 12s15-4 15-12',
  bowlWidth: 5,
  dots: 'M40 51a3.7 3.7 0 1 0 7.4 0 3.7 3.7 0 1 0-7.4 0zM52.6 51a3.7 3.7 0 1 0 7.4 0 3.7 3.7 0 1 0-7.4 0z',
  tileRadius: 26,
} as const;
