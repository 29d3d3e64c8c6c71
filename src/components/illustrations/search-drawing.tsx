import { Circle, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function SearchDrawing() {
  return (
    <>
      <Rect
        transform="translate(52 32)"
        width={72}
        height={99}
        rx={9}
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M65 49h26" stroke={colors.brandLight} strokeWidth={5} />
      <Path d="M65 66h34M65 81h22M65 96h22M65 111h30" stroke={colors.peach} strokeWidth={4} />
      <Path d="M136 104l19 21" stroke={colors.brandDarkest} strokeWidth={12} />
      <Circle cx={118} cy={84} r={25} fill={colors.deepCream} stroke={colors.brand} strokeWidth={8} />
      <Path d="M104 83a14 14 0 0 1 12-13" stroke={colors.page} strokeWidth={4} />
      <Sparkle x={146} y={44} color={illustrationColors.sand} />
    </>
  );
}
