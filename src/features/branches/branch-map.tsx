import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/services/services-context';
import type { MapPickerViewProps } from '@/src/services/types';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';

export function BranchMap(props: Pick<MapPickerViewProps, 'pin' | 'onPinChange' | 'ref'>) {
  const { t } = useTranslation();
  const { mapPicker } = useServices();
  return (
    <View style={[styles.frame, props.onPinChange ? styles.editable : styles.readOnly]}>
      <mapPicker.View {...props} label={t('branches.pin.mapLabel')} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.note,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.skeleton,
  },
  editable: { height: 300 },
  readOnly: { height: 170 },
});
