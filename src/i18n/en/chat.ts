import type { Translation } from '../Translation';
import type { chat as source } from '../vi/chat';

export const chat: Translation<typeof source> = {
  title: 'Gửi Xa assistant',
  newChat: 'New chat',
  untitled: 'Photo question',
  list: {
    emptyTitle: 'No chats yet',
    emptyMessage: 'Ask about prohibited goods, prices or packing, at any hour.',
    emptyAction: 'Ask a question',
    unsent: 'Unsent message',
  },
  deletion: {
    title: 'Delete this chat?',
    message: 'All its messages and photos will be deleted for good.',
    confirm: 'Delete chat',
    done: 'Chat deleted',
  },
  welcome: {
    title: 'What are you sending?',
    message: 'I check customs rules and work out prices. You can attach photos too.',
    scanTitle: 'Ask about this parcel',
    scanMessage: 'I have read your scan result.',
  },
  suggestions: {
    customs: 'Can I send beef jerky to Australia?',
    price: 'How much is 5 kg of coffee to the US?',
    packing: 'How do I pack fish sauce?',
    scanReason: 'Why can’t I send “{{item}}” to {{country}}?',
    scanPapers: 'What papers does {{country}} require?',
    scanPacking: 'How should I pack these items?',
    scanPrice: 'What is the price to {{country}}?',
  },
  composer: {
    label: 'Message',
    placeholder: 'Ask about shipping…',
    send: 'Send',
    tooLong: 'The message is too long. Shorten it.',
  },
  image: {
    attach: 'Attach photos',
    limit: 'A message takes up to {{limit}} photos.',
    camera: 'Take a photo',
    gallery: 'Choose from the gallery',
    view: 'View photo {{number}}',
    remove: 'Remove photo {{number}}',
    uploading: 'Uploading photo {{number}}',
    retry: 'Upload photo {{number}} again',
  },
  question: {
    spoken: 'You: {{text}}',
    sending: 'Sending…',
    deletion: {
      title: 'Delete the unsent message?',
      message: 'Its text and photos will not be kept.',
      confirm: 'Delete message',
    },
  },
  reply: {
    thinking: 'Thinking…',
    spoken: 'The assistant replied: {{text}}',
    referenceOnly: 'Reference only',
  },
  feed: { newMessage: 'New message', scrollToNewest: 'Go to the newest message' },
  cards: {
    customsTitle: 'Customs rules: {{country}}',
    packages: '{{packageCount}} packages',
    book: 'Book',
    noRates: 'There are no rates to {{country}} yet. Contact a consultant for a price.',
  },
};
