import { Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { BagMark } from '../bag-mark';
import { Sparkle } from './sparkle';

export function ReadyDrawing() {
  return (
    <>
      <BagMark transform="translate(24 22) scale(1.31)" />
      <Path d="M122 94h30l-4 38h-22z" fill={colors.page} stroke={colors.peach} strokeWidth={2} />
      <Path d="M123.5 106h27l-1.6 15h-23.8z" fill={colors.brandLight} />
      <Rect transform="translate(119 88)" width={36} height={7} rx={3.5} fill={colors.brandDarkest} />
      <Path d="M138 78c-5-6 5-9 0-16" stroke={illustrationColors.sand} strokeWidth={3.5} />
      <Sparkle x={131} y={40} radius={8} />
      <Sparkle x={44} y={66} radius={5} color={illustrationColors.sand} />
    </>
  );
}
