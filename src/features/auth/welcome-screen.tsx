import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import type { IconName } from '@/src/components/icon';
import { IconTile } from '@/src/components/icon-tile';
import { Illustration } from '@/src/components/illustrations/illustration';
import { LanguageButton } from '@/src/components/language-button';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

function Benefit({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} />
      <Text variant="rowTitle" style={styles.benefitText}>
        {text}
      </Text>
    </View>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <AuthScreen action={<LanguageButton />}>
      <View style={styles.hero}>
        <Illustration name="welcome" />
      </View>
      <View style={styles.group}>
        <Text variant="screenTitle" role="heading">
          {t('auth.welcome.title')}
        </Text>
        <Text color={colors.secondary}>{t('auth.welcome.detail')}</Text>
        <Benefit icon="flash-outline" text={t('auth.welcome.liveOrders')} />
        <Benefit icon="qr-code-outline" text={t('auth.welcome.verifiedPickup')} />
      </View>
      <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  group: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
