import { useList, useRead } from './reads.js';
import { useWorkspace } from './session.js';
import { useSend } from './useSend.js';

export const useSilentProspects = () => useList('silent-prospects', {}, { saved: false });
export const useErasures = (q) => useList('erasures', { q }, { saved: false });
export const useErasurePreview = (id, options) => useRead(`contacts/${id}/erasure`, {}, { saved: false, ...options });

/** Erases a person on the server, then drops each read that this phone holds of them. */
export function useErase() {
  const { queryClient } = useWorkspace();
  const send = useSend();
  return async (id) => {
    const receipt = await send('POST', `/contacts/${id}/erasure`, { forGood: true });
    queryClient.removeQueries({
      predicate: ({ queryKey, state }) => JSON.stringify([queryKey, state.data]).includes(id),
    });
    return receipt;
  };
}
