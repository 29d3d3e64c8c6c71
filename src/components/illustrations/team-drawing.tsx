import { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { Sparkle } from './sparkle';

export function TeamDrawing() {
  return (
    <>
      <Path d="M36 132v-8a24 24 0 0 1 48 0v8z" fill={colors.brandLight} />
      <Path d="M42 86a18 19 0 0 1 36 0c0 12-7 23-18 23S42 98 42 86z" fill={illustrationColors.maroon} />
      <Circle cx={60} cy={87} r={11.5} fill={illustrationColors.skin} />
      <Path d="M116 132v-8a24 24 0 0 1 48 0v8z" fill={illustrationColors.sand} />
      <Circle cx={140} cy={85} r={14} fill={illustrationColors.skinDark} />
      <Path d="M126 84a14 15 0 0 1 28 0c-5-2-8-4-10-7-4 4-11 6-18 7z" fill={colors.body} />
      <Path d="M68 132v-10a32 30 0 0 1 64 0v10z" fill={colors.brand} />
      <Path d="M87 96v16h26V96M85 132v-20h30v20" stroke={colors.cream} strokeWidth={3} />
      <Circle cx={100} cy={72} r={18} fill={illustrationColors.skin} />
      <Path
        d="M84 63V51a11 11 0 0 1 3-21 15 15 0 0 1 26 0 11 11 0 0 1 3 21v12z"
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M93 78q7 7 14 0M56 91q4 4 8 0M135 90q5 5 10 0" stroke={colors.brandDarkest} strokeWidth={2.2} />
      <Path
        d="M93.5 70v1M106.5 70v1M55.5 85v.5M64.5 85v.5M135 85v.5M145 85v.5"
        stroke={colors.body}
        strokeWidth={2.8}
      />
      <Sparkle x={144} y={48} radius={7} />
    </>
  );
}
