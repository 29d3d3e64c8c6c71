import { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

export function OfflineDrawing() {
  return (
    <>
      <Path
        d="M66 102a23 23 0 0 1-1-46 32 32 0 0 1 61-6 26 26 0 0 1 8 52z"
        fill={colors.page}
        stroke={colors.peach}
        strokeWidth={2}
      />
      <Path d="M76 66a32 32 0 0 1 44 0M85 77a19 19 0 0 1 26 0" stroke={illustrationColors.sand} strokeWidth={5.5} />
      <Circle cx={98} cy={88} r={4.5} fill={illustrationColors.sand} />
      <Path d="M80 50l37 41" stroke={colors.brand} strokeWidth={5.5} />
      <Path
        d="M46 130c10 0 10-10 24-10M154 130c-10 0-10-10-24-10M86 116h8M86 124h8"
        stroke={colors.brandDarkest}
        strokeWidth={3.5}
      />
      <Path d="M87 110v20h-9a10 10 0 0 1 0-20zM111 110v20h9a10 10 0 0 0 0-20z" fill={colors.brand} />
    </>
  );
}
