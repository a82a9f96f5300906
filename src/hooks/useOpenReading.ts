import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The same function on every render, so that rows need not render again. */
export function useOpenReading() {
  const navigation = useNavigation();
  return useCallback(
    (readingId: string) => navigation.navigate('ReadingDetail', { readingId }),
    [navigation],
  );
}
