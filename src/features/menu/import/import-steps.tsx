import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { PillButton } from '@/src/components/pill-button';
import { RowGroup } from '@/src/components/row-group';
import { Screen } from '@/src/components/screen';
import { useActionSubmit } from '@/src/components/use-action-submit';

import { returnToMenu } from '../menu-navigation';
import { FileCard } from './file-card';
import { ImportPreview } from './import-preview';
import { ImportResult } from './import-result';
import { ImportStart, TemplateRow } from './import-start';
import { hasChanges } from './preview-items';
import { useImportFlow } from './use-import-flow';

export function ImportSteps() {
  const { t } = useTranslation();
  const { state, chooseFile, retryPreview, applyFile } = useImportFlow();
  const choose = useActionSubmit(chooseFile);
  const retry = useActionSubmit(retryPreview);
  const apply = useActionSubmit(applyFile);
  const header = { title: t('spreadsheet.title'), hasBackButton: true };
  const changeButton = (
    <PillButton {...choose} label={t('spreadsheet.changeFile')} disabled={choose.disabled || apply.isBusy} />
  );

  switch (state.step) {
    case 'start':
      return (
        <Screen
          {...header}
          footer={<Button {...choose} icon="document-attach-outline" label={t('spreadsheet.chooseFile')} />}
        >
          <ImportStart />
        </Screen>
      );
    case 'reading':
      return (
        <Screen {...header}>
          <FileCard name={state.document.name} status={t('spreadsheet.status.reading')} />
          <ListSkeleton />
        </Screen>
      );
    case 'refused':
      return (
        <Screen
          {...header}
          footer={<Button {...choose} icon="document-attach-outline" label={t('spreadsheet.chooseAnotherFile')} />}
        >
          <FileCard name={state.document.name} status={t('spreadsheet.status.notImported')} />
          <Banner tone="error" title={t('spreadsheet.refused')} detail={state.message} />
          <RowGroup label={t('spreadsheet.start.files')}>
            <TemplateRow />
          </RowGroup>
        </Screen>
      );
    case 'interrupted':
      return (
        <Screen {...header} footer={<Button {...retry} label={t('common.retry')} />}>
          <FileCard name={state.document.name} status={t('spreadsheet.status.notChecked')} action={changeButton} />
          <EmptyState
            illustration="offline"
            title={state.message}
            detail={t(state.applyError ? 'spreadsheet.outcomeUnknown' : 'spreadsheet.interrupted')}
          />
        </Screen>
      );
    case 'preview': {
      const { document, report, applyError } = state;
      const canApply = report.errors.length === 0 && hasChanges(report);
      const applyButton = (
        <Button {...apply} label={t('spreadsheet.apply')} disabled={apply.disabled || choose.isBusy || !canApply} />
      );
      const fileCard = <FileCard name={document.name} status={t('spreadsheet.status.preview')} action={changeButton} />;
      return (
        <Screen {...header} isScrollable={false} footer={applyButton}>
          <ImportPreview report={report} applyError={applyError} fileCard={fileCard} />
        </Screen>
      );
    }
    case 'applied':
      return (
        <Screen {...header} footer={<Button label={t('spreadsheet.showMenu')} onPress={() => returnToMenu()} />}>
          <ImportResult report={state.report} />
        </Screen>
      );
  }
}
