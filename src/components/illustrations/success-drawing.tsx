import { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors, tones } from '@/src/theme/colors';

import { BagMark } from '../bag-mark';
import { CheckSeal } from './check-seal';
import { Sparkle } from './sparkle';

export function SuccessDrawing() {
  return (
    <>
      <BagMark transform="translate(30 18.6) scale(1.35)" />
      <CheckSeal x={135} y={109} radius={21} />
      <Path d="M50 48l-6-7M148 66l9-3" stroke={colors.brandLight} strokeWidth={4} />
      <Path d="M46 96l-8 2M126 28l3-7" stroke={tones.success.foreground} strokeWidth={4} />
      <Circle cx={68} cy={28} r={3} fill={illustrationColors.sand} />
      <Sparkle x={146} y={42} radius={9} />
      <Sparkle x={44} y={70} />
    </>
  );
}
