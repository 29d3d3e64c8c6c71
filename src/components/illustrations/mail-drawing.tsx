import { Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

import { BagMark } from '../bag-mark';
import { Sparkle } from './sparkle';

export function MailDrawing() {
  return (
    <>
      <Path d="M52 72l48-35 48 35v40H52z" fill={colors.brandDarkest} />
      <Rect
        transform="translate(66 34)"
        width={68}
        height={76}
        rx={7}
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <BagMark transform="translate(78 35) scale(.44)" />
      <Path d="M86 82h28" stroke={colors.peach} strokeWidth={4} />
      <Path d="M52 72l48 32 48-32v52a8 8 0 0 1-8 8H60a8 8 0 0 1-8-8z" fill={colors.brand} />
      <Path d="M54 129l41-31a8 8 0 0 1 10 0l41 31a8 8 0 0 1-6 3H60a8 8 0 0 1-6-3z" fill={colors.brandLight} />
      <Sparkle x={151} y={46} radius={8} />
      <Sparkle x={48} y={52} radius={5} color={illustrationColors.sand} />
    </>
  );
}
