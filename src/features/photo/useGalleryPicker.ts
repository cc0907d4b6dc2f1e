import { useMutation } from '@tanstack/react-query';

import { type Photo, useServices } from '@/device/services';

/** Picks one photo. `onPick` is not called after a cancellation, a failure or an unmount. */
export function useGalleryPicker(onPick: (photo: Photo) => void) {
  const { photos } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => photos.pickFromGallery(1),
  });

  function openGallery() {
    if (!isPending) mutate(undefined, { onSuccess: ([photo]) => photo && onPick(photo) });
  }

  return { openGallery, isPending, isError };
}
