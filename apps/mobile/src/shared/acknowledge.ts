import { lightHaptic } from '../platform/haptics';
import { showToast } from '../ui/toast';
import { useClient } from './data/client';
import { useMember } from './data/member';
import { useOnline } from './data/online';

/** Tells the member that something is saved, with the XP that it earned. */
export function useAcknowledge(): (message: string, xp?: number) => void {
  const { sync } = useClient();
  const { session, profile } = useMember();
  const online = useOnline();
  return (message, xp = 0) => {
    const waits = session.status === 'member' && (!online || sync.failure !== null);
    const saved = waits ? "Saved on this phone. It will sync when you're online." : message;
    lightHaptic();
    showToast(xp > 0 && !profile?.hideScores ? `+${xp} XP · ${saved}` : saved);
  };
}
