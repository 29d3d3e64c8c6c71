import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

export function ErrorDrawing() {
  return (
    <>
      <Path d="M98 132c0-7 12-8 22-8 12-6 40-3 42 8z" fill={illustrationColors.skinDark} />
      <G transform="translate(80 102) rotate(98)">
        <Path d="M-24-30h48l-7 62h-34z" fill={colors.page} stroke={colors.peach} strokeWidth={2} />
        <Path d="M-22.5-12h45l-3 26h-39z" fill={colors.brand} />
        <Rect transform="translate(-27 -35)" width={54} height={8} rx={4} fill={colors.brandDarkest} />
      </G>
      <Circle cx={132} cy={113} r={3.5} fill={illustrationColors.skinDark} />
      <Circle cx={143} cy={106} r={2.2} fill={illustrationColors.skinDark} />
      <Path d="M118 28l22 38H96z" fill={illustrationColors.gold} stroke={illustrationColors.gold} strokeWidth={9} />
      <Path d="M118 41v11M118 60.5v.1" stroke={colors.brandDarkest} strokeWidth={5} />
    </>
  );
}
