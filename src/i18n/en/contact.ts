import type { Translation } from '../Translation';
import type { contact as source } from '../vi/contact';

export const contact: Translation<typeof source> = {
  title: 'Contact consultant',
  introTitle: 'Need a hand?',
  introMessage: 'Ask a consultant about unusual goods, prices or an order on its way.',
  orderIntroMessage: 'Mention this code when you call. An e-mail has it in the subject.',
  subject: 'Gửi Xa: a question',
  orderSubject: 'Gửi Xa: about order {{orderCode}}',
  phone: {
    label: 'Phone',
    action: 'Call',
    copy: 'Copy the phone number',
    unavailable: 'This phone cannot make calls. Copy the number above to call another way.',
  },
  email: {
    label: 'E-mail',
    action: 'Write an e-mail',
    copy: 'Copy the e-mail address',
    unavailable: 'This phone has no mail app. Copy the address above to write another way.',
  },
};
