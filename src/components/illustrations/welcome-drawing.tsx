import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { BagMark } from '../bag-mark';
import { DohaSkyline } from './doha-skyline';
import { Sparkle } from './sparkle';

const ARCH_PATH = 'M26 210v-90C26 56 110 40 160 6c50 34 134 50 134 114v90z';

export function WelcomeDrawing() {
  return (
    <>
      <Path d={ARCH_PATH} fill={colors.cream} />
      <DohaSkyline />
      <Rect transform="translate(27.5 194)" width={265} height={16} fill={colors.peach} />
      {/* Server's arm under the bag */}
      <Path d="M26 170l64 6-2 22-62 4z" fill={colors.brandDarkest} />
      <Path
        d="M92 178c14-1 22-8 36-8h50a5.5 5.5 0 0 1 2 10.5c-16 9-36 16-56 16l-33-1z"
        fill={illustrationColors.skin}
      />
      <Rect transform="translate(84 173)" width={11} height={27} rx={4} fill={colors.brandLight} />
      <BagMark transform="translate(76 36) scale(1.62)" />
      <Path d="M108 180l16-15a5.5 5.5 0 0 1 8 7l-8 12z" fill={illustrationColors.skin} />
      {/* Customer's arm in a thobe sleeve */}
      <G transform="translate(250 150) rotate(10)">
        <Path
          d="M0-10c-8 0-12-3-17-7l-11-9a4.5 4.5 0 0 0-6.5 6l7 8H-53a3.5 3.5 0 0 0 0 7h-3a3.5 3.5 0 0 0 0 7h2a3.5 3.5 0 0 0 0 7h5a3.2 3.2 0 0 0 0 6.4h25C-14 15.4-10 10 0 10z"
          fill={illustrationColors.skinDark}
        />
        <Path d="M-53-5h15M-54 2h16M-49 9h11" stroke={colors.brandDarkest} strokeOpacity={0.35} strokeWidth={1} />
        <Path d="M-2-13l43-5 6.4 36L-2 13zM9-14v28" fill={colors.page} stroke={colors.cardBorder} strokeWidth={1.5} />
        <Circle cx={3.5} cy={6} r={1.8} fill={illustrationColors.maroon} />
      </G>
      <Path d={ARCH_PATH} stroke={illustrationColors.sand} strokeWidth={4} />
      {/* Counter with a Sadu-style band */}
      <Path d="M20 216h280v26a12 12 0 0 1-12 12H32a12 12 0 0 1-12-12z" fill={colors.brand} />
      <Path d={`M34 237${'l9-7 9 7'.repeat(14)}${'l-9 7-9-7'.repeat(14)}`} stroke={colors.peach} strokeWidth={2} />
      <Rect transform="translate(8 206)" width={304} height={14} rx={7} fill={colors.brandDarkest} />
      <Sparkle x={196} y={60} radius={8} />
      <Sparkle x={42} y={42} radius={9} color={illustrationColors.sand} />
      <Sparkle x={282} y={38} radius={6} color={illustrationColors.sand} />
    </>
  );
}
