import type { Script } from '@/src/theme/typography';

export type Direction = 'ltr' | 'rtl';

const ARABIC_CHARACTER = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const LATIN_LETTER = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/;
const ISOLATED_RUN = /[\u2066-\u2068][^\u2069]*\u2069/g;
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

export function detectScript(text: string): Script {
  return ARABIC_CHARACTER.test(text) ? 'arabic' : 'latin';
}

/** Returns the directions of the scripts in `text`, in order of appearance. Isolated runs do not count. */
function listDirections(text: string): Direction[] {
  const outerText = text.replace(ISOLATED_RUN, '');
  const occurrences = [
    { direction: 'ltr', index: outerText.search(LATIN_LETTER) },
    { direction: 'rtl', index: outerText.search(ARABIC_CHARACTER) },
  ] as const;
  return occurrences
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ direction }) => direction);
}

/** Text in one script keeps that script's direction; any other text follows `interfaceDirection`. */
export function getBaseDirection(text: string, interfaceDirection: Direction): Direction {
  const [firstDirection, secondDirection] = listDirections(text);
  return firstDirection && !secondDirection ? firstDirection : interfaceDirection;
}

/**
 * Android ignores the `writingDirection` style and takes the direction of the first letter.
 * Returns the invisible prefix that corrects this, or an empty string when the first letter agrees with `direction`.
 */
export function getDirectionMark(text: string, direction: Direction): string {
  const [firstDirection = direction] = listDirections(text);
  return firstDirection === direction ? '' : DIRECTION_MARKS[direction];
}
