import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme/colors';

/** No status bar style is legible on both the dark rail and a white page, so the rail's colour spans the top inset. */
export function StatusBarBackdrop() {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return <View style={[styles.backdrop, { height: insets.top }]}>{isFocused && <StatusBar style="light" />}</View>;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.brandDark },
});
