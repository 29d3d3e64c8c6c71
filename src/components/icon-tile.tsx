import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';

const ICON_SIZES = { small: 18, medium: 20, large: 26 };

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  isDirectional?: boolean;
}

export function IconTile({ icon, size = 'medium', tone = 'brand', isDirectional }: IconTileProps) {
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tones[tone].foreground} isDirectional={isDirectional} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 38, height: 38, borderRadius: radii.control },
  large: { width: 52, height: 52, borderRadius: radii.tile },
});
