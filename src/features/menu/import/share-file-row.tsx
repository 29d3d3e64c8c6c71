import { ActivityIndicator } from 'react-native';

import { useShareMenuFile, type MenuFile } from '@/src/api/menu-files';
import { Icon } from '@/src/components/icon';
import { RowBase, type RowContentProps } from '@/src/components/row-base';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useQatarDate } from '@/src/lib/use-qatar-date';
import { colors } from '@/src/theme/colors';

export function ShareFileRow({ resource, format, ...content }: MenuFile & RowContentProps) {
  const date = useQatarDate();
  const shareFile = useShareMenuFile({ resource, format });
  const { onPress, isBusy, disabled } = useActionSubmit(() =>
    shareFile(resource === 'export' ? `menu-${date}` : 'menu-template'),
  );
  return (
    <RowBase {...content} role="button" disabled={disabled || isBusy} onPress={onPress}>
      {isBusy ? (
        <ActivityIndicator color={colors.brand} />
      ) : (
        <Icon name="share-outline" size={20} color={colors.tertiary} />
      )}
    </RowBase>
  );
}
