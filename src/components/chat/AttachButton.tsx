import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraCapture } from '@/components/photo/CameraCapture';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/device/services';
import { MAX_MESSAGE_IMAGES } from '@/domain/chat/chatMessage';

interface AttachButtonProps {
  isDisabled: boolean;
  onCapture: (photo: Photo) => void;
  onOpenGallery: () => void;
}

/** Offers the camera and the gallery in a sheet. */
export function AttachButton({ isDisabled, onCapture, onOpenGallery }: AttachButtonProps) {
  const { t } = useTranslation('chat');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function chooseSource(openSource: () => void) {
    setIsSheetOpen(false);
    openSource();
  }

  return (
    <>
      <IconButton
        icon={ImagePlus}
        label={t('image.attach')}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('image.attach')}>
        <Text color="textMuted">{t('image.limit', { limit: MAX_MESSAGE_IMAGES })}</Text>
        <ListCard>
          <ListRow
            leading={<IconTile icon={Camera} tone="primary" />}
            title={t('image.camera')}
            onPress={() => chooseSource(() => setIsCameraOpen(true))}
          />
          <ListRow
            leading={<IconTile icon={Images} tone="success" />}
            title={t('image.gallery')}
            onPress={() => chooseSource(onOpenGallery)}
          />
        </ListCard>
      </Sheet>
      <CameraCapture
        isOpen={isCameraOpen}
        onClose={() => setIsCameraOpen(false)}
        onCapture={onCapture}
      />
    </>
  );
}
