import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '@/src/api/auth';
import { useMe } from '@/src/api/me';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { isolateLtr } from '@/src/lib/bidi';
import { spacing } from '@/src/theme/spacing';

interface AccountActionsProps {
  confirmSignOut(signOut: () => void): void;
}

/** For a user without a workspace, who cannot reach Settings. */
export function AccountActions({ confirmSignOut }: AccountActionsProps) {
  const { t } = useTranslation();
  const user = useMe().data;
  const signOut = useSignOut();

  return (
    <View>
      {user && (
        <Text variant="detail" align="center">
          {t('onboarding.create.signedInAs', { email: isolateLtr(user.email) })}
        </Text>
      )}
      <View style={styles.links}>
        <TextLink
          label={t('onboarding.create.signOut')}
          isBusy={signOut.isPending}
          onPress={() => confirmSignOut(() => signOut.mutate())}
        />
        <TextLink
          tone="error"
          label={t('onboarding.create.deleteAccount')}
          onPress={() => router.push('/delete-account')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
