import { saveProfile } from '@devotional/client';
import { useClient } from '../../shared/data/client';
import { showError } from '../../ui/toast';

/** Saves at once. Changes in quick succession, as from a time picker, all count. */
export function useProfileChange(): (fields: Parameters<typeof saveProfile>[1]) => void {
  const { store } = useClient();
  return (fields) => void saveProfile(store, fields).catch(showError);
}
