import type { ReactNode } from 'react';

import { colors } from '@/src/theme/colors';

import { Icon } from './icon';
import { RowBase, type RowContentProps } from './row-base';

interface RowProps extends RowContentProps {
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({ trailing, ...props }: RowProps) {
  // A row in the error tone performs an action instead of opening a screen.
  const hasChevron = !!props.onPress && props.tone !== 'error';
  return (
    <RowBase {...props} role="button">
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={19} color={colors.tertiary} isDirectional />}
    </RowBase>
  );
}
