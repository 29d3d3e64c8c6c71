import { Circle, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function BranchDrawing() {
  return (
    <>
      <Rect
        transform="translate(54 74)"
        width={92}
        height={57}
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M66 132v-22c0-8 6-11 12-16 6 5 12 8 12 16v22z" fill={colors.brandDarkest} />
      <Rect transform="translate(102 97)" width={33} height={21} rx={4} fill={illustrationColors.sand} />
      <Path d="M99 120h39" stroke={colors.brand} strokeWidth={3.5} />
      <Path
        d="M56 58h88l8 20a10.4 10.4 0 0 1-20.8 0 10.4 10.4 0 0 1-20.8 0 10.4 10.4 0 0 1-20.8 0 10.4 10.4 0 0 1-20.8 0A10.4 10.4 0 0 1 48 78z"
        fill={colors.brand}
      />
      <Path
        d="M73.6 58h17.6l-1.6 20a10.4 10.4 0 0 1-20.8 0zM108.8 58h17.6l4.8 20a10.4 10.4 0 0 1-20.8 0z"
        fill={illustrationColors.sand}
      />
      <Path d="M100 54C91 44 86 39 86 32a14 14 0 0 1 28 0c0 7-5 12-14 22z" fill={colors.brandDarkest} />
      <Circle cx={100} cy={32} r={5.5} fill={colors.page} />
      <Sparkle x={138} y={38} />
    </>
  );
}
