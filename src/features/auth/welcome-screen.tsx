import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import type { IconName } from '@/src/components/icon';
import { IconTile } from '@/src/components/icon-tile';
import { Illustration } from '@/src/components/illustrations/illustration';
import { LanguageButton } from '@/src/components/language-button';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

/** Below this height the full-size illustration would push the buttons off the screen. */
const COMPACT_WINDOW_HEIGHT = 800;
const COMPACT_HERO_WIDTH = 170;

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
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <AuthScreen action={<LanguageButton />}>
      <View style={styles.hero}>
        <Illustration name="welcome" width={isCompact ? COMPACT_HERO_WIDTH : undefined} />
      </View>
      <View style={styles.group}>
        <Text variant="screenTitle" role="heading">
          {t('auth.welcome.title')}
        </Text>
        <Text color={colors.secondary}>{t('auth.welcome.detail')}</Text>
        <Benefit icon="flash-outline" text={t('auth.welcome.liveOrders')} />
        <Benefit icon="qr-code-outline" text={t('auth.welcome.verifiedPickup')} />
      </View>
      <View style={styles.group}>
        <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
        <Button variant="outline" label={t('auth.register.action')} onPress={() => router.push('/register')} />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  group: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
