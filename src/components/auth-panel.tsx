import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';
import { Logo } from './logo';
import { Wordmark } from './wordmark';

const RING_DIAMETERS = [560, 420, 292, 172];
const ICON_RING_RADIUS = 146;
const ICON_DISC_SIZE = 52;
/** The stages of an order, at their angles on the icon ring. */
const STAGE_ICONS: { name: IconName; angleDegrees: number }[] = [
  { name: 'receipt-outline', angleDegrees: 235 },
  { name: 'restaurant-outline', angleDegrees: 355 },
  { name: 'qr-code-outline', angleDegrees: 115 },
];

function getRingTransform(angleDegrees: number) {
  const radians = (angleDegrees * Math.PI) / 180;
  return [{ translateX: ICON_RING_RADIUS * Math.cos(radians) }, { translateY: ICON_RING_RADIUS * Math.sin(radians) }];
}

/** The brand beside an account form in a wide window. It starts below the status bar, whose text is dark. */
export function AuthPanel() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { marginBottom: spacing.md + insets.bottom }]}>
      <View aria-hidden style={styles.artwork}>
        {RING_DIAMETERS.map((diameter) => (
          <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
        ))}
        {STAGE_ICONS.map(({ name, angleDegrees }) => (
          <View key={name} style={[styles.iconDisc, { transform: getRingTransform(angleDegrees) }]}>
            <Icon name={name} size={24} color={colors.brandText} />
          </View>
        ))}
        <View>
          <Logo isOnBrand size={96} />
        </View>
      </View>
      <Wordmark isOnBrand />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '42%',
    overflow: 'hidden',
    marginTop: spacing.md,
    marginStart: spacing.md,
    padding: spacing.xxxl,
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.brandDark,
  },
  artwork: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.onBrandFill,
    backgroundColor: colors.brandGlow,
  },
  iconDisc: {
    position: 'absolute',
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.deepCream,
  },
});
