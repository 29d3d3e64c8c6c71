import { LocaleProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayoutDirection } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';

const isRtl = localStorage.getItem(STORAGE_KEYS.direction) === 'rtl';
const direction = isRtl ? 'rtl' : 'ltr';

// A modal renders outside DirectionWrapper's element and inherits the direction of the document.
document.documentElement.dir = direction;

export const layoutDirection: LayoutDirection = {
  isRtl,
  textAlign: isRtl ? { start: 'right', end: 'left' } : { start: 'left', end: 'right' },
  async applyDirection(shouldBeRtl) {
    if (shouldBeRtl === isRtl) return;
    localStorage.setItem(STORAGE_KEYS.direction, shouldBeRtl ? 'rtl' : 'ltr');
    window.location.reload();
  },
};

/** Does for the browser what I18nManager does on a phone. react-native-web reads the direction from `dir`. */
export function DirectionWrapper({ children }: PropsWithChildren) {
  return (
    <LocaleProvider direction={direction}>
      <View style={styles.root} {...{ dir: direction }}>
        {children}
      </View>
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
