import { BadReferenceError, loadPassage, type Passage, type Translation } from '@devotional/scripture';
import { useTranslation } from '../data/member';
import { useStored } from '../data/queries';

/** The stored words, in the member's translation unless another is named. Null if there is no such passage. */
export function usePassage(reference: string, translation?: Translation): Passage | null | undefined {
  const chosen = useTranslation();
  return useStored({
    key: ['passage', reference, translation ?? chosen],
    read: () =>
      loadPassage(reference, translation ?? chosen).catch((error: unknown) => {
        if (error instanceof BadReferenceError) return null;
        throw error;
      }),
  });
}
