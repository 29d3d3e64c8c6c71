import { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function MenuDrawing() {
  return (
    <>
      <Path d="M42 52h116v72a8 8 0 0 1-8 8H50a8 8 0 0 1-8-8z" fill={colors.brand} />
      <Path
        d="M100 48c-14-9-34-9-50-5v77c16-4 36-3 50 5 14-8 34-9 50-5V43c-16-4-36-4-50 5zv77"
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M61 80a14 14 0 0 1 28 0z" fill={colors.brandLight} />
      <Circle cx={75} cy={64} r={3} fill={colors.brandDarkest} />
      <Path d="M59 82h32" stroke={colors.brandDarkest} strokeWidth={3.5} />
      <Path d="M61 95h28M66 105h18M111 62h18M111 76h14M111 90h18M111 104h12" stroke={colors.peach} strokeWidth={4} />
      <Path d="M137 62h3M137 76h3M137 90h3M137 104h3" stroke={colors.brand} strokeWidth={4} />
      <Sparkle x={122} y={26} radius={7} />
      <Circle cx={76} cy={28} r={3} fill={illustrationColors.sand} />
    </>
  );
}
