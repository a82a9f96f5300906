import { FlatList, type FlatListProps } from 'react-native';

export function PreviewList<Row>(props: FlatListProps<Row>) {
  return (
    <FlatList
      role="group"
      aria-label="Preview"
      // Nothing in it takes focus, and a keyboard must still be able to scroll it.
      tabIndex={0}
      contentContainerClassName="px-4 pb-2 pt-1"
      {...props}
    />
  );
}
