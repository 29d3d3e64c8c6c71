import { Circle, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function OrdersDrawing() {
  return (
    <>
      <Rect transform="translate(56 30)" width={68} height={9} rx={4.5} fill={colors.brandDarkest} />
      <Path
        d="M63 35h54v76l-6.75-5-6.75 5-6.75-5-6.75 5-6.75-5-6.75 5-6.75-5-6.75 5z"
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M73 50h20" stroke={colors.brand} strokeWidth={5} />
      <Path d="M73 64h34M73 75h26M73 86h18" stroke={colors.peach} strokeWidth={4} />
      <Rect transform="translate(126 86)" width={6} height={12} fill={colors.brandDarkest} />
      <Rect transform="translate(120 83)" width={18} height={6} rx={3} fill={colors.brandDarkest} />
      <Path d="M101 123a28 28 0 0 1 56 0z" fill={colors.brand} />
      <Path d="M110 116a20 20 0 0 1 12-13" stroke={illustrationColors.sand} strokeWidth={3.5} />
      <Rect transform="translate(96 123)" width={66} height={9} rx={4.5} fill={colors.brandDarkest} />
      <Sparkle x={146} y={56} radius={8} />
      <Circle cx={48} cy={84} r={3} fill={illustrationColors.sand} />
    </>
  );
}
