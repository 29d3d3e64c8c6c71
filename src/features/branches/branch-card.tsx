import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Branch } from '@/src/api/schema';
import { Avatar } from '@/src/components/avatar';
import { BranchStatePill } from '@/src/components/branch-state-pill';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { formatDuration } from '@/src/i18n/format-duration';
import { formatBusyEnd, formatPauseEnd } from '@/src/i18n/format-intake';
import { useLanguage } from '@/src/i18n/use-language';
import { MINUTE_MS } from '@/src/lib/duration';
import { localizeName } from '@/src/lib/language';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

/** Most Arabic place names start with it, which would give their branches the same initial. */
const ARABIC_ARTICLE = /^ال/;

function describeOpenState(t: TFunction, branch: Branch, nowMs: number) {
  const { openState, nextOpeningAt, openStateChangesAt, pausedUntil, busyUntil } = branch;
  if (openState === 'paused' && pausedUntil) return formatPauseEnd(branch, nowMs);
  // During a busy period, `openStateChangesAt` can be its end instead of the closing time.
  if (openState === 'open' && busyUntil) return formatBusyEnd(busyUntil, nowMs);
  const changesAt = openState === 'closed' ? nextOpeningAt : openStateChangesAt;
  if (openState === 'paused' || !changesAt) return t(`branches.state.${openState}`);
  const time = formatDateTime(changesAt, nowMs);
  const isToday = getQatarDate(changesAt) === getQatarDate(nowMs);
  return t(`branches.state.${openState}${isToday ? 'Until' : 'UntilDate'}`, { time });
}

function BranchCardContent({ branch, isLink }: { branch: Branch; isLink: boolean }) {
  const { t } = useTranslation();
  const name = localizeName(branch, useLanguage());
  const nowMs = useServerTime(MINUTE_MS);
  const prepDuration = formatDuration(branch.prepMinutes + branch.extraPrepMinutes);
  const isAreaShown = !['', branch.nameEn, branch.nameAr].includes(branch.area);

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={name.replace(ARABIC_ARTICLE, '')} seed={branch.id} size={52} shape="tile" />
        <View style={styles.texts}>
          <Text variant="itemTitle" numberOfLines={isLink ? 2 : undefined}>
            {name}
          </Text>
          {isAreaShown && (
            <Text variant="label" numberOfLines={isLink ? 1 : undefined}>
              {branch.area}
            </Text>
          )}
          <Text variant="detail" numberOfLines={isLink ? 2 : undefined}>
            {branch.addressText || t('branches.noAddress')}
          </Text>
        </View>
        {isLink && <Icon name="chevron-forward" size={19} color={colors.tertiary} isDirectional />}
      </View>
      <View style={styles.status}>
        <BranchStatePill openState={branch.openState} busyUntil={branch.busyUntil} />
        <Text variant="detail" color={colors.body} style={styles.stateDetail}>
          {describeOpenState(t, branch, nowMs)}
        </Text>
        <View style={styles.preparation}>
          <Icon name="timer-outline" size={15} color={colors.tertiary} />
          <Text variant="detail" aria-label={`${t('branches.preparation.label')} ${prepDuration}`}>
            {prepDuration}
          </Text>
        </View>
      </View>
    </>
  );
}

export function BranchCard({ branch }: { branch: Branch }) {
  return (
    <View style={styles.card}>
      <BranchCardContent branch={branch} isLink={false} />
    </View>
  );
}

export function BranchLink({ branch }: { branch: Branch }) {
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate(`/branches/${branch.id}`)}
      style={({ pressed }) => [styles.card, styles.link, pressed && styles.pressed]}
    >
      <BranchCardContent branch={branch} isLink />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: sizes.cardPadding,
    borderRadius: radii.ticket,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  link: { flexGrow: 1, justifyContent: 'space-between', marginBottom: spacing.md },
  pressed: { backgroundColor: colors.cream },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  stateDetail: { flexGrow: 1, flexShrink: 1 },
  preparation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
