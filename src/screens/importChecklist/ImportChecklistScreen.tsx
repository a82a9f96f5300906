import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import type { FileProblem } from '../../domain/checklist/fault';
import { useChecklistReview } from '../../hooks/useChecklists';
import { describeFileProblem } from '../../language/checklist';
import { RestoreFile } from '../shared/backup/RestoreFileScreen';
import { ChecklistImport } from './ChecklistImport';
import { SpreadsheetImport } from './SpreadsheetImport';

function Problems({ problems }: { problems: FileProblem[] }) {
  const { t } = useTranslation();
  return (
    <FlatList
      tabIndex={0}
      data={problems}
      contentContainerClassName="px-4 pb-4 pt-1"
      ListHeaderComponent={
        <Notice
          look="alarm"
          text={t('checklist.import.problems', { count: problems.length })}
          detail={t('checklist.import.nothingSaved')}
        />
      }
      renderItem={({ item }) => (
        <View testID="import-problem" className="mt-2 rounded-row bg-card px-4 py-3">
          <AppText selectable>{describeFileProblem(item, t)}</AppText>
        </View>
      )}
    />
  );
}

export function ImportChecklistScreen() {
  const { t } = useTranslation();
  const { review, choose } = useChecklistReview();
  if (review.stage === 'backupFile') return <RestoreFile offered={review.file} />;
  if (review.stage === 'checklist') return <ChecklistImport {...review} />;
  if (review.stage === 'spreadsheet') return <SpreadsheetImport {...review} />;
  return (
    <Screen
      title={t('checklist.import.title')}
      scroll={review.stage !== 'refused'}
      footer={
        <Button
          icon="folder-open"
          label={t('checklist.import.choose')}
          busy={review.stage === 'reading'}
          onPress={choose}
        />
      }
    >
      {review.stage === 'refused' ? (
        <Problems problems={review.problems} />
      ) : (
        <EmptyState
          icon="upload-file"
          title={t('checklist.import.start')}
          text={t('checklist.import.startText')}
        />
      )}
    </Screen>
  );
}
