import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { ButtonRow } from '@/src/components/button-row';
import { FormCard } from '@/src/components/form-card';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { formatCoordinates, roundCoordinates, type Coordinates } from '@/src/lib/coordinates';
import { useServices } from '@/src/services/services-context';
import type { LocationResult, MapPickerHandle } from '@/src/services/types';
import { spacing } from '@/src/theme/spacing';

import type { BranchFormValues } from './branch-form-values';
import { BranchMap } from './branch-map';

export function LocationSection() {
  const { t } = useTranslation();
  const { location, systemUi } = useServices();
  const { value: pin, onChange } = useController<BranchFormValues, 'pin'>({ name: 'pin' }).field;
  const mapRef = useRef<MapPickerHandle>(null);
  const positionRequest = useMutation({ mutationFn: () => location.requestPosition() });

  function changePin(coordinates: Coordinates | null): void {
    // A position that arrives later must not replace the user's own choice.
    if (positionRequest.isPending) positionRequest.reset();
    onChange(coordinates && roundCoordinates(coordinates));
  }

  function applyPosition(result: LocationResult): void {
    if (result.status === 'denied') return;
    onChange(roundCoordinates(result.coordinates));
    mapRef.current?.centerOn(result.coordinates);
  }

  function openSettings(): void {
    positionRequest.reset();
    void systemUi.openSettings();
  }

  return (
    <FormCard icon="map-outline" title={t('branches.pin.title')} description={t('branches.pin.description')}>
      {positionRequest.data?.status === 'denied' && (
        <Banner
          tone="warning"
          title={t('branches.pin.denied.title')}
          detail={t('branches.pin.denied.detail')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {positionRequest.isError && (
        <Banner tone="warning" title={t('branches.pin.failed.title')} detail={t('branches.pin.failed.detail')} />
      )}
      <BranchMap ref={mapRef} pin={pin} onPinChange={changePin} />
      <View accessible aria-live="polite" style={styles.status}>
        <IconTile icon={pin ? 'location' : 'location-outline'} tone={pin ? 'brand' : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="rowTitle" isLtr={pin !== null}>
            {pin ? formatCoordinates(pin) : t('branches.pin.none')}
          </Text>
          <Text variant="detail">{t(pin ? 'branches.pin.moveHint' : 'branches.pin.placeHint')}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          icon="locate-outline"
          label={t('branches.pin.locate')}
          isBusy={positionRequest.isPending}
          onPress={() => positionRequest.mutate(undefined, { onSuccess: applyPosition })}
        />
        {pin && (
          <Button variant="outline" size="small" label={t('branches.pin.remove')} onPress={() => changePin(null)} />
        )}
      </ButtonRow>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
