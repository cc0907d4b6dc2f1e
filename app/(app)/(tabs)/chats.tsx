import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatSummary } from '@/components/chat/ChatSummary';
import { DeleteChatSheet } from '@/components/chat/DeleteChatSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { openNewChat } from '@/features/chat/openNewChat';
import { type ListedChat, useChatList } from '@/features/chat/useChatList';

function openChat({ id, isNew, scan_id }: ListedChat): void {
  router.navigate({
    pathname: '/chat/[id]',
    params: isNew ? { id, is_new: 'true', scan_id } : { id },
  });
}

export default function ChatsScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const { query, chats } = useChatList();
  // The chat outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [deletion, setDeletion] = useState<{ chat: ListedChat; isOpen: boolean }>();

  return (
    <Screen
      title={t('common:tabs.chats')}
      body="list"
      actions={
        <IconButton variant="primary" icon={SquarePen} label={t('newChat')} onPress={openNewChat} />
      }
    >
      <PaginatedList
        query={query}
        items={chats}
        keyExtractor={({ id }) => id}
        renderItem={({ item: chat }) => (
          <SwipeRow
            key={chat.id}
            onPress={() => openChat(chat)}
            actions={[
              {
                label: t('common:actions.delete'),
                icon: Trash,
                onPress: () => setDeletion({ chat, isOpen: true }),
              },
            ]}
          >
            <ChatSummary chat={chat} />
          </SwipeRow>
        )}
        empty={
          <EmptyState
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.emptyAction'), onPress: openNewChat }}
          />
        }
      />
      {deletion && (
        <DeleteChatSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </Screen>
  );
}
