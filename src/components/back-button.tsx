import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoundButton } from './round-button';

export function navigateBack() {
  // A screen opened by a deep link has no history.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton() {
  const { t } = useTranslation();
  return <RoundButton icon="chevron-back" label={t('components.back')} onPress={navigateBack} isDirectional />;
}
