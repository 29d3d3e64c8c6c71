import { Circle, G, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/src/theme/colors';

/** West Bay towers, standing on y = 196 of the welcome drawing. */
export function DohaSkyline() {
  return (
    <G>
      <Circle cx={222} cy={84} r={17} fill={illustrationColors.gold} opacity={0.55} />
      <Path
        d="M44 196v-62l16-8v70zM88 196v-78h8v-10h10v88zM204 196v-76l16 8v68zM258 196v-52h18v52z"
        fill={colors.peach}
      />
      <G fill={illustrationColors.sand}>
        <Path d="M62 196v-90c0-14 6-22 11-25l1-15 1 15c5 3 11 11 11 25v90z" />
        <Path d="M228 196c9-34 9-62 2-92h28c-7 30-7 58 2 92z" />
        <Path d="M196 196l10-30h12l10 30z" />
      </G>
      <Path
        d="M67 110h14M67 122h14M67 134h14M67 146h14M237 112l14 22-14 24 16 26M251 112l-14 22 14 24-16 26"
        stroke={colors.deepCream}
        strokeWidth={1.5}
      />
      <Path d="M96 62q4-5 8 0 4-5 8 0M116 46q3-4 6 0 3-4 6 0" stroke={colors.brandLight} strokeWidth={1.8} />
    </G>
  );
}
