import { StyleSheet, View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  color: string;
  trackColor: string;
}

/** Decorative: the text next to the bar states the same value. Fills from the start side. */
export function ProgressBar({ progress, color, trackColor }: ProgressBarProps) {
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={{ width: `${percentage}%`, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, flexDirection: 'row' },
});
