import { memo, useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { titleOf, withRowAt, type FormRow } from '../../domain/checklist/form';
import { describeItem } from '../../language/checklist';
import { dragStart } from './dragStart';

const HANDLE_COLUMN = 72;
const CONTENT = { paddingHorizontal: 16, paddingBottom: 16 };

const keyOf = ({ id }: FormRow) => id;

const DraggableRow = memo(function DraggableRow({ row, onOpen }: { row: FormRow; onOpen(id: string): void }) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  return (
    <View testID="entry-row" className="pb-2">
      <ListRow
        title={titleOf(row)}
        detail={'label' in row ? describeItem(row, t) : undefined}
        onPress={() => onOpen(row.id)}
        trailing={
          // Screen readers and keyboards have Move up and Move down in the row's sheet.
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            {...dragStart(drag)}
            className="h-12 w-12 items-center justify-center web:cursor-grab web:touch-none"
          >
            <Icon name="drag-handle" tone="muted" size={24} />
          </Pressable>
        }
      />
    </View>
  );
});

interface FormRowListProps {
  ref: Ref<FlatList<FormRow>>;
  rows: FormRow[];
  header: ReactElement;
  /** Keep it the same function, or every row renders again with each letter typed above. */
  onOpen(id: string): void;
  onReorder(rows: FormRow[]): void;
}

export function FormRowList({ ref, rows, header, onOpen, onReorder }: FormRowListProps) {
  // A drag that could start anywhere would take the swipe that goes back.
  const pan = useMemo(() => Gesture.Pan().hitSlop({ right: 0, width: HANDLE_COLUMN }), []);
  const renderRow = useCallback(
    ({ item }: { item: FormRow }) => <DraggableRow row={item} onOpen={onOpen} />,
    [onOpen],
  );
  return (
    <ReorderableList
      ref={ref}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      panGesture={pan}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      onReorder={({ from, to }) => onReorder(withRowAt(rows, rows[from]!, to))}
    />
  );
}
