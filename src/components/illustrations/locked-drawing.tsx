import { Circle, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function LockedDrawing() {
  return (
    <>
      <Path d="M78 72V54a22 22 0 0 1 44 0v18" stroke={colors.brandDarkest} strokeWidth={10} />
      <Rect transform="translate(60 68)" width={80} height={64} rx={15} fill={colors.brand} />
      <Path d="M70 94v-8a8 8 0 0 1 8-8" stroke={colors.brandLight} strokeWidth={4} />
      <Circle cx={100} cy={95} r={9} fill={colors.cream} />
      <Path d="M100 98v14" stroke={colors.cream} strokeWidth={8} />
      <Sparkle x={146} y={52} radius={7} />
      <Circle cx={50} cy={64} r={3} fill={illustrationColors.sand} />
    </>
  );
}
