import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ColumnPair } from '@/src/components/column-pair';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/spacing';

import { AccountGroup } from './account-group';
import { LanguageGroup } from './language-group';
import { NotificationGroup } from './notification-group';
import { ProfileCard } from './profile-card';
import { RestaurantGroup } from './restaurant-group';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')} isTab maxWidth={sizes.columnPairMaxWidth}>
      <ColumnPair
        start={
          <>
            <ProfileCard />
            <RestaurantGroup />
          </>
        }
        end={
          <>
            <NotificationGroup />
            <LanguageGroup />
            <AccountGroup />
          </>
        }
      />
      <Text variant="detail" align="center" color={colors.tertiary}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
