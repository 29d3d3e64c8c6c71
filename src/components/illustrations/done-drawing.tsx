import { Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { CheckSeal } from './check-seal';
import { Sparkle } from './sparkle';

export function DoneDrawing() {
  return (
    <>
      <Rect transform="translate(60 30)" width={76} height={102} rx={11} fill={colors.brand} />
      <Rect transform="translate(68 42)" width={60} height={82} rx={5} fill={colors.page} />
      <Rect transform="translate(83 24)" width={30} height={22} rx={7} fill={colors.brandDarkest} />
      <Path d="M76 62l4 4 7-8M76 82l4 4 7-8M76 102l4 4 7-8" stroke={colors.brandLight} strokeWidth={3.5} />
      <Path d="M95 62h24M95 82h24M95 102h14" stroke={colors.peach} strokeWidth={4} />
      <CheckSeal x={136} y={112} />
      <Sparkle x={152} y={56} radius={7} />
      <Sparkle x={46} y={84} radius={5} color={illustrationColors.sand} />
    </>
  );
}
