import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { toApiError } from '@/api/ApiError';
import { uploadPhoto } from '@/api/uploadPhoto';
import { type Photo, useServices } from '@/device/services';
import { MAX_MESSAGE_IMAGES } from '@/domain/chat/chatMessage';

/** It is uploading while it has neither `imagePath` nor `errorCode`. */
export interface Attachment {
  id: string;
  photo: Photo;
  imagePath?: string;
  errorCode?: string;
}

/** The images of a draft. Each uploads as soon as it is added, while the user types. */
export function useAttachments() {
  const { photos } = useServices();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const remainingCount = MAX_MESSAGE_IMAGES - attachments.length;

  async function uploadAttachment({ id, photo }: Attachment): Promise<void> {
    const setResult = (result: Pick<Attachment, 'imagePath' | 'errorCode'>) =>
      setAttachments((current) =>
        current.map((attachment) => (attachment.id === id ? { id, photo, ...result } : attachment)),
      );
    setResult({});
    try {
      setResult({ imagePath: await uploadPhoto(photos, photo) });
    } catch (error) {
      setResult({ errorCode: toApiError(error).code });
    }
  }

  function addPhoto(photo: Photo): void {
    const attachment = { id: randomUUID(), photo };
    setAttachments((current) => [...current, attachment].slice(0, MAX_MESSAGE_IMAGES));
    void uploadAttachment(attachment);
  }

  const gallery = useMutation({
    mutationFn: () => photos.pickFromGallery(remainingCount),
    onSuccess: (pickedPhotos) => pickedPhotos.forEach(addPhoto),
  });

  const imagePaths = attachments.flatMap(({ imagePath }) => imagePath ?? []);
  return {
    attachments,
    imagePaths,
    isReady: imagePaths.length === attachments.length && !gallery.isPending,
    canAdd: remainingCount > 0 && !gallery.isPending,
    addPhoto,
    pickFromGallery: (onError: () => void) => gallery.mutate(undefined, { onError }),
    uploadAttachment,
    removeAttachment: (id: string) =>
      setAttachments((current) => current.filter((attachment) => attachment.id !== id)),
    clearAttachments: () => setAttachments([]),
  };
}
