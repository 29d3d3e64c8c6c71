import { G, Path } from 'react-native-svg';

import { brandMark } from '@/src/theme/brand-mark';
import { colors } from '@/src/theme/colors';

interface BagMarkProps {
  /** Positions the 100 × 100 canvas of the mark in the enclosing `Svg`. */
  transform?: string;
  bagColor?: string;
  handleColor?: string;
  letterColor?: string;
}

export function BagMark({
  transform,
  bagColor = colors.brand,
  handleColor = colors.brandDarkest,
  letterColor = colors.onBrand,
}: BagMarkProps) {
  return (
    <G transform={transform} fill="none" strokeLinecap="round">
      <Path d={brandMark.handle} stroke={handleColor} strokeWidth={brandMark.handleWidth} />
      <Path d={brandMark.bag} fill={bagColor} />
      <Path d={brandMark.bowl} stroke={letterColor} strokeWidth={brandMark.bowlWidth} />
      <Path d={brandMark.dots} fill={letterColor} />
    </G>
  );
}
