import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AppText } from '../../components/AppText';
import { counted } from '../../domain/basics/text';
import { useChecklistReview } from '../../hooks/useChecklistReview';
import { RestoreFile } from '../restoreFile/RestoreFileScreen';
import { ChecklistImport } from './ChecklistImport';
import { SpreadsheetImport } from './SpreadsheetImport';

function Problems({ problems }: { problems: string[] }) {
  return (
    <FlatList
      tabIndex={0}
      data={problems}
      contentContainerClassName="px-4 pb-4 pt-1"
      ListHeaderComponent={
        <Notice
          look="alarm"
          text={`${counted(problems.length, 'problem')} with this file`}
          detail="Nothing was saved."
        />
      }
      renderItem={({ item }) => (
        <View testID="import-problem" className="mt-2 rounded-row bg-card px-4 py-3">
          <AppText selectable>{item}</AppText>
        </View>
      )}
    />
  );
}

export function ImportChecklistScreen() {
  const { review, choose } = useChecklistReview();
  if (review.stage === 'backupFile') return <RestoreFile offered={review.file} />;
  if (review.stage === 'checklist') return <ChecklistImport {...review} onChooseAnother={choose} />;
  if (review.stage === 'spreadsheet') return <SpreadsheetImport {...review} onChooseAnother={choose} />;
  return (
    <Screen
      title="Import checklist"
      scroll={review.stage !== 'refused'}
      footer={
        <Button icon="folder-open" label="Choose file" busy={review.stage === 'reading'} onPress={choose} />
      }
    >
      {review.stage === 'refused' ? (
        <Problems problems={review.problems} />
      ) : (
        <EmptyState
          icon="upload-file"
          title="Choose a checklist or spreadsheet"
          text="A checklist file, or your own list of items and limits as .xlsx or CSV. If it came by e-mail, save the attachment first. You will see what is in it before anything is changed."
        />
      )}
    </Screen>
  );
}
