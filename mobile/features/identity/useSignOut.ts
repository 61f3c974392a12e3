import { useApiClient } from '@/api';
import { endSession } from '@/stores/session';

export function useSignOut(): () => void {
  const client = useApiClient();
  return () => {
    void client.signOut();
    endSession();
  };
}
