import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { useBranchStateAppearance } from '@/src/components/branch-state-pill';
import { Icon } from '@/src/components/icon';
import { StatusPill } from '@/src/components/status-pill';
import { canChangeIntake } from '@/src/lib/roles';
import { tones } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { IntakeSheet } from './intake-sheet';

/** The state of `branch`. For owners and managers, pressing it opens the pause and busy options. */
export function IntakeControl({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { label, tone } = useBranchStateAppearance(branch);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pill = <StatusPill label={label} tone={tone} />;
  if (!canChangeIntake(role)) return pill;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('intake.control', { state: label })}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [styles.target, pressed && interactionStyles.pressed]}
      >
        <View style={[styles.button, { backgroundColor: tones[tone].background }]}>
          {pill}
          <Icon name="chevron-down" size={14} color={tones[tone].foreground} />
        </View>
      </Pressable>
      <IntakeSheet
        key={branch.id}
        branch={branch}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  button: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
    borderRadius: radii.full,
  },
});
