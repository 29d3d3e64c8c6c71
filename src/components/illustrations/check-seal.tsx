import { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/src/theme/colors';

interface CheckSealProps {
  x: number;
  y: number;
  radius?: number;
}

export function CheckSeal({ x, y, radius = 17 }: CheckSealProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 20})`}>
      <Circle r={20} fill={tones.success.foreground} stroke={colors.page} strokeWidth={3} />
      <Path d="M-8 .5l5.5 5.5L8.5-5.5" stroke={colors.onBrand} strokeWidth={4} />
    </G>
  );
}
