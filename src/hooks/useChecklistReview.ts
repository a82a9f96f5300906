import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The file under review. It is forgotten when the screen closes. */
export function useChecklistReview() {
  const { checklists } = useServices();
  useEffect(() => checklists.dismiss, [checklists]);
  return { review: useStore(checklists.store, ({ review }) => review), choose: checklists.choose };
}
