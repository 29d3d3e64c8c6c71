import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/src/lib/use-is-online';
import { colors, tones } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, spacing } from '@/src/theme/spacing';

import { Banner } from './banner';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { PillButton } from './pill-button';
import { RemoteImage } from './remote-image';
import { Text } from './text';
import { useImageUpload } from './use-image-upload';

const PREVIEWS = {
  logo: { size: 72, radius: radii.tile, fallbackIcon: 'storefront-outline' },
  banner: { size: 72, width: 128, radius: radii.tile, fallbackIcon: 'image-outline' },
  avatar: { size: 72, radius: radii.full, fallbackIcon: 'person-outline' },
  product: { size: 148, radius: radii.sheet, fallbackIcon: 'fast-food-outline' },
} as const;

export interface ImageFieldProps {
  label: string;
  /** The URL of an uploaded image. */
  value: string | null;
  onChange(url: string | null): void;
  shape: keyof typeof PREVIEWS;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  /** A form must not be submitted while this reports true, because `value` is about to change. */
  onBusyChange?(isBusy: boolean): void;
}

export function ImageField({ label, value, onChange, shape, error, hint, onBusyChange }: ImageFieldProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pickImage, clearFailure, isBusy, failure } = useImageUpload(onChange);
  const isCentered = shape === 'product';
  const idleLabel = isCentered
    ? t(value ? 'product.changePhoto' : 'product.addPhoto')
    : t(value ? 'forms.image.change' : 'forms.image.choose');
  const buttonLabel = isBusy ? t('forms.image.uploading') : idleLabel;

  const reportBusy = useEffectEvent((isNowBusy: boolean) => onBusyChange?.(isNowBusy));
  useEffect(() => {
    if (!isBusy) return;
    reportBusy(true);
    return () => reportBusy(false);
  }, [isBusy]);

  function removeImage(): void {
    clearFailure();
    onChange(null);
  }

  return (
    <View style={styles.field}>
      {!isCentered && (
        <View>
          <Text variant="label">{label}</Text>
          {!!hint && !error && <Text variant="detail">{hint}</Text>}
        </View>
      )}
      <View style={isCentered ? styles.column : styles.row}>
        {/* Screen readers use the labelled button, which has the same action. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={isBusy || !isOnline}
          onPress={pickImage}
          style={({ pressed }) => [pressed && interactionStyles.pressed, isBusy && interactionStyles.disabled]}
        >
          <RemoteImage uri={value} {...PREVIEWS[shape]} />
          {isCentered && (
            <View style={styles.badge}>
              <Icon name="camera" size={17} color={colors.onBrand} />
            </View>
          )}
        </Pressable>
        <View style={styles.actions}>
          <PillButton
            label={buttonLabel}
            accessibilityLabel={t('forms.image.actionLabel', { action: buttonLabel, label })}
            isBusy={isBusy}
            disabled={!isOnline}
            onPress={pickImage}
          />
          {!!value && !isBusy && (
            <IconButton
              icon="trash-outline"
              label={t('forms.image.actionLabel', { action: t('forms.image.remove'), label })}
              color={tones.error.foreground}
              onPress={removeImage}
            />
          )}
        </View>
      </View>
      {!!error && (
        <Text variant="error" role="alert">
          {error}
        </Text>
      )}
      {failure && <Banner {...failure} action={isOnline ? failure.action : undefined} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // The actions wrap below the preview at large font sizes.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'center', gap: spacing.md },
  badge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.brand,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
