import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/src/components/note';
import { RowGroup } from '@/src/components/row-group';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { SampleSheet } from './sample-sheet';
import { ShareFileRow } from './share-file-row';

export function TemplateRow() {
  const { t } = useTranslation();
  return (
    <ShareFileRow
      resource="template"
      format="xlsx"
      icon="document-outline"
      title={t('spreadsheet.template.title')}
      detail={t('spreadsheet.template.detail')}
    />
  );
}

export function ImportStart() {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.introduction}>
        <SampleSheet />
        <View style={styles.texts}>
          <Text variant="itemTitle" role="heading">
            {t('spreadsheet.start.title')}
          </Text>
          <Text variant="caption">{t('spreadsheet.start.detail')}</Text>
        </View>
      </View>
      <RowGroup label={t('spreadsheet.start.files')}>
        <TemplateRow />
        <ShareFileRow
          resource="export"
          format="xlsx"
          icon="grid-outline"
          title={t('spreadsheet.xlsx.title')}
          detail={t('spreadsheet.xlsx.detail')}
        />
        <ShareFileRow
          resource="export"
          format="csv"
          icon="document-text-outline"
          title={t('spreadsheet.csv.title')}
          detail={t('spreadsheet.csv.detail')}
        />
      </RowGroup>
      <Note icon="shield-checkmark-outline" text={t('spreadsheet.start.rules')} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.ticket,
    borderCurve: 'continuous',
    backgroundColor: colors.cream,
  },
  texts: { gap: 2 },
});
