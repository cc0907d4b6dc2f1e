import { Image, type ImageSource } from 'expo-image';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Appear } from '@/components/ui/Appear';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import type { Attachment } from '@/features/chat/useAttachments';
import { translateError } from '@/i18n/translateError';
import { usePalette } from '@/theme/usePalette';

interface AttachmentActions {
  onView: (source: ImageSource) => void;
  onRetry: (attachment: Attachment) => void;
  onRemove: (id: string) => void;
}

export function AttachmentTray({
  attachments,
  ...actions
}: AttachmentActions & { attachments: Attachment[] }) {
  const { t } = useTranslation('chat');
  const errorCode = attachments.find((attachment) => attachment.errorCode)?.errorCode;
  return (
    <Field isLabelHidden label={t('image.attach')} error={errorCode && translateError(errorCode)}>
      <View className="flex-row gap-1">
        {attachments.map((attachment, index) => (
          <Appear key={attachment.id} effect="fade">
            <Thumbnail attachment={attachment} number={index + 1} {...actions} />
          </Appear>
        ))}
      </View>
    </Field>
  );
}

interface ThumbnailProps extends AttachmentActions {
  attachment: Attachment;
  number: number;
}

function Thumbnail({ attachment, number, onView, onRetry, onRemove }: ThumbnailProps) {
  const { t } = useTranslation('chat');
  const palette = usePalette();
  const { id, photo, imagePath, errorCode } = attachment;
  const pendingLabelKey = errorCode ? 'image.retry' : 'image.uploading';

  return (
    <View className="pr-3.5 pt-3.5">
      <Pressable
        role="button"
        aria-label={t(imagePath ? 'image.view' : pendingLabelKey, { number })}
        onPress={() => (errorCode ? onRetry(attachment) : onView(photo))}
        className="h-[76px] w-[76px] overflow-hidden rounded-tile bg-border active:opacity-70"
      >
        <Image source={photo} accessibilityLabel="" className="flex-1" />
        {!imagePath && (
          <View
            aria-hidden
            className={`absolute inset-0 items-center justify-center ${errorCode ? 'bg-danger-fill/70' : 'bg-black/50'}`}
          >
            {errorCode ? (
              <Icon icon={RefreshCw} color="onFill" />
            ) : (
              <ActivityIndicator color={palette.onFill} />
            )}
          </View>
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('image.remove', { number })}
        onPress={() => onRemove(id)}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
      >
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full border-2 border-canvas bg-hero-start">
          <Icon icon={X} color="onFill" size={14} />
        </View>
      </Pressable>
    </View>
  );
}
