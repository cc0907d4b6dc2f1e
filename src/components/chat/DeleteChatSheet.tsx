import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import { useDeleteChat, type ListedChat } from '@/features/chat/useChatList';

import { ChatSummary } from './ChatSummary';

interface DeleteChatSheetProps {
  chat: ListedChat;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteChatSheet({ chat, isOpen, onClose }: DeleteChatSheetProps) {
  const { t } = useTranslation('chat');
  const { mutate, reset, isPending, error } = useDeleteChat();

  function closeSheet() {
    reset();
    onClose();
  }

  function confirmDeletion() {
    mutate(chat.id, {
      onSuccess() {
        closeSheet();
        showToast({ message: t('deletion.done') });
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      onConfirm={confirmDeletion}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isLoading={isPending}
      error={error}
    >
      <Card>
        <ChatSummary chat={chat} />
      </Card>
    </ConfirmSheet>
  );
}
