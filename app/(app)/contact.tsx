import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ContactCard } from '@/components/contact/ContactCard';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { config } from '@/config';
import { buildMailtoUrl, buildTelUrl } from '@/domain/contactUrls';
import { formatPhone } from '@/domain/format/formatPhone';

// A link can carry any text, and only an order code belongs on the screen and in the subject.
const orderCodeSchema = z.string().regex(/^UC-\d{6}-\d{4,9}$/);

export default function ContactScreen() {
  const { t } = useTranslation('contact');
  const orderCode = orderCodeSchema.safeParse(useLocalSearchParams().order_code).data;
  const { consultantPhone, consultantEmail } = config;
  const subject = orderCode ? t('orderSubject', { orderCode }) : t('subject');

  return (
    <Screen title={t('title')} onBack={router.back}>
      <IntroHero
        title={orderCode ?? t('introTitle')}
        message={t(orderCode ? 'orderIntroMessage' : 'introMessage')}
      />
      <ContactCard
        channel="phone"
        icon={Phone}
        text={formatPhone(consultantPhone)}
        url={buildTelUrl(consultantPhone)}
      />
      <ContactCard
        channel="email"
        variant="secondary"
        icon={Mail}
        text={consultantEmail}
        url={buildMailtoUrl(consultantEmail, subject)}
      />
    </Screen>
  );
}
