import { Circle, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function KitchenDrawing() {
  return (
    <>
      <Path
        d="M76 54c-7-8 6-12 0-21M100 46c-7-8 6-13 0-23M124 54c-7-8 6-12 0-21"
        stroke={illustrationColors.sand}
        strokeWidth={4}
      />
      <Path d="M64 93H52a6 6 0 0 0 0 12h12M136 93h12a6 6 0 0 1 0 12h-12" stroke={colors.brandDarkest} strokeWidth={5} />
      <Path d="M62 84h76v30a18 18 0 0 1-18 18H80a18 18 0 0 1-18-18z" fill={colors.brand} />
      <Path d="M70 108l7.5-7 7.5 7 7.5-7 7.5 7 7.5-7 7.5 7 7.5-7 7.5 7" stroke={colors.peach} strokeWidth={3} />
      <Circle cx={100} cy={60} r={6} fill={colors.brandDarkest} />
      <Path d="M64 81c5-12 20-17 36-17s31 5 36 17z" fill={colors.brandLight} />
      <Rect transform="translate(57 79)" width={86} height={8} rx={4} fill={colors.brandDarkest} />
      <Sparkle x={150} y={58} />
    </>
  );
}
