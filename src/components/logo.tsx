import Svg, { Rect } from 'react-native-svg';

import { brandMark } from '@/src/theme/brand-mark';
import { colors } from '@/src/theme/colors';

import { BagMark } from './bag-mark';

export function Logo({ size = 40, isOnBrand }: { size?: number; isOnBrand?: boolean }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={brandMark.tileRadius} fill={isOnBrand ? colors.page : colors.brand} />
      {isOnBrand ? (
        <BagMark />
      ) : (
        <BagMark bagColor={colors.onBrand} handleColor={colors.peach} letterColor={colors.brand} />
      )}
    </Svg>
  );
}
