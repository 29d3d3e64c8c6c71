import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { BagMark } from '../bag-mark';
import { DohaSkyline } from './doha-skyline';
import { Sparkle } from './sparkle';

export function WelcomeDrawing() {
  return (
    <>
      {/* Pointed arch of the pickup window */}
      <Path
        d="M26 210v-90C26 56 110 40 160 6c50 34 134 50 134 114v90z"
        fill={colors.cream}
        stroke={colors.peach}
        strokeWidth={3}
      />
      <DohaSkyline />
      <Rect x={27.5} y={194} width={265} height={16} fill={colors.peach} />
      {/* Server's arm under the bag */}
      <Path d="M28 170l62 6-2 22-60 4z" fill={colors.brandDarkest} />
      <Path
        d="M92 178c14-1 22-8 36-8h50a5.5 5.5 0 0 1 2 10.5c-16 9-36 16-56 16l-33-1z"
        fill={illustrationColors.skin}
      />
      <Rect x={84} y={173} width={11} height={27} rx={4} fill={colors.brandLight} />
      <BagMark transform="translate(76 36) scale(1.62)" />
      <Path d="M108 180l16-15a5.5 5.5 0 0 1 8 7l-8 12z" fill={illustrationColors.skin} />
      {/* Customer's arm in a thobe sleeve */}
      <G stroke={illustrationColors.skinDark} strokeWidth={7.5}>
        <Path d="M222 131l-24-5M222 138l-27-2M222 145l-25 1M224 150l-21 5M230 132l-16-17" />
      </G>
      <Path d="M216 127c10-1 18 5 30 9l-3 20c-10-1-18-1-27-3z" fill={illustrationColors.skinDark} />
      <Path
        d="M243 131l49 9v36l-53-16zM254 133l-4 30"
        fill={colors.page}
        stroke={colors.cardBorder}
        strokeWidth={1.5}
      />
      <Circle cx={246.5} cy={153} r={1.8} fill={illustrationColors.maroon} />
      {/* Counter with a Sadu-style band */}
      <Path d="M20 216h280v26a12 12 0 0 1-12 12H32a12 12 0 0 1-12-12z" fill={colors.brand} />
      <Path d={`M34 237${'l9-7 9 7'.repeat(14)}${'l-9 7-9-7'.repeat(14)}`} stroke={colors.peach} strokeWidth={2} />
      <Rect x={8} y={206} width={304} height={14} rx={7} fill={colors.brandDarkest} />
      <Sparkle x={196} y={60} radius={8} />
      <Sparkle x={42} y={42} radius={9} color={illustrationColors.sand} />
      <Sparkle x={282} y={38} radius={6} color={illustrationColors.sand} />
    </>
  );
}
