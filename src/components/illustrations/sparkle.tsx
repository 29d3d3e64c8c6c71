import { Path } from 'react-native-svg';

import { illustrationColors } from '@/src/theme/colors';

interface SparkleProps {
  x: number;
  y: number;
  radius?: number;
  color?: string;
}

export function Sparkle({ x, y, radius = 6, color = illustrationColors.gold }: SparkleProps) {
  return (
    <Path
      d="M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
