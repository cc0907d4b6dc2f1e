import type { ImageSource } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import {
  getMessageLength,
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from '@/domain/chat/chatMessage';
import { formatNumber } from '@/domain/format/formatNumber';
import { cleanText } from '@/domain/text';
import { useAttachments } from '@/features/chat/useAttachments';
import { useLanguage } from '@/i18n/useLanguage';

import { AttachButton } from './AttachButton';
import { AttachmentTray } from './AttachmentTray';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

interface ComposerProps {
  initialText?: string;
  isOffline: boolean;
  /** The user can type the next question during a reply, but not send it. */
  isReplying: boolean;
  onSend: (text: string, imagePaths: string[]) => void;
  onViewImage: (source: ImageSource) => void;
}

/** Holds the draft in its own state, so that typing does not re-render the feed. */
export function Composer({
  initialText = '',
  isOffline,
  isReplying,
  onSend,
  onViewImage,
}: ComposerProps) {
  const { t } = useTranslation(['chat', 'scan']);
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const images = useAttachments();
  const length = getMessageLength(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const hasText = cleanText(text) !== '';
  const hasImages = images.attachments.length > 0;
  const isValid = (hasText || hasImages) && !isTooLong && images.isReady;
  const validBorder = isFocused ? 'border-primary' : 'border-border';

  function sendDraft() {
    playHaptic('impact');
    onSend(normalizeMessageText(text), images.imagePaths);
    setText('');
    images.clearAttachments();
  }

  function showGalleryFailure() {
    showToast({ tone: 'danger', message: t('scan:camera.galleryFailed') });
  }

  return (
    <>
      {hasImages && (
        <AttachmentTray
          attachments={images.attachments}
          onView={onViewImage}
          onRetry={images.uploadAttachment}
          onRemove={images.removeAttachment}
        />
      )}
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} isTooLong={isTooLong} />}
      <View className="flex-row items-end gap-2">
        <View className="pb-1">
          <AttachButton
            isDisabled={isOffline || !images.canAdd}
            onCapture={images.addPhoto}
            onOpenGallery={() => images.pickFromGallery(showGalleryFailure)}
          />
        </View>
        <View
          className={`flex-1 flex-row items-end gap-1 rounded-[26px] border bg-surface p-[3px] pl-4 ${isTooLong ? 'border-danger' : validBorder}`}
        >
          <Input
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoComplete="off"
            // The margin keeps scrolled text off the border; the slop keeps the target 44 high.
            hitSlop={{ top: 6, bottom: 6 }}
            className="my-1.5 max-h-32 min-h-8 min-w-0 flex-1 px-0 py-1.5"
          />
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t('composer.send')}
            isDisabled={!isValid || isOffline || isReplying}
            onPress={sendDraft}
          />
        </View>
      </View>
      <DiscardGuard isActive={hasImages || (hasText && text !== initialText)} />
    </>
  );
}

function LengthCounter({ length, isTooLong }: { length: number; isTooLong: boolean }) {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const error = isTooLong ? t('composer.tooLong') : undefined;
  useAnnouncement(error);

  return (
    <View className="flex-row gap-3 px-1">
      <Text variant="caption" color="danger" className="flex-1">
        {error}
      </Text>
      <Text variant="caption" weight="medium" color={isTooLong ? 'danger' : 'textMuted'}>
        {formatNumber(length, language)}/{formatNumber(MAX_MESSAGE_LENGTH, language)}
      </Text>
    </View>
  );
}
