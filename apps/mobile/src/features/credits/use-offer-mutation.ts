import { useMutation, useQueryClient } from '@tanstack/react-query';

/** Opens an ad or the store's sheet: at once or not at all, and only once on a double tap. */
export function useOfferMutation(offerName: 'ad' | 'pack', openOffer: () => Promise<void>) {
  const queryClient = useQueryClient();
  const mutationKey = ['offer', offerName];
  // By default a mutation waits for a connection, and would open the offer unexpectedly later.
  const { mutate, isPending, isError } = useMutation({
    mutationKey,
    mutationFn: openOffer,
    networkMode: 'always',
  });

  function startOffer(): void {
    // `isPending` changes only with a later render.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  }

  return { startOffer, isPending, isError };
}
