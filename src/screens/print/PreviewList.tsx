import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';

export function PreviewList<Row>(props: FlatListProps<Row>) {
  const { t } = useTranslation();
  return (
    <FlatList
      role="group"
      aria-label={t('export.print.preview')}
      // Nothing in it takes focus, and a keyboard must still be able to scroll it.
      tabIndex={0}
      contentContainerClassName="px-4 pb-2 pt-1"
      {...props}
    />
  );
}
