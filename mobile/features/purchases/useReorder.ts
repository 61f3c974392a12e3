import { requestsApi } from '@stewardry/contract/purchases';
import { router } from 'expo-router';
import { useAction } from '@/api';

/** Drafts a request for these items, or for all that are low, and opens it. */
export function useReorder(): { run: (itemIds?: string[]) => void; pending: boolean } {
  const { run, pending } = useAction(requestsApi.reorder, {
    onSaved: ({ id }) => router.push(`/requests/${id}`),
  });
  return { run: (itemIds) => run({ body: { itemIds } }), pending };
}
