import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { buildMailtoUrl, buildTelUrl } from '@/domain/contactUrls';
import { formatPhone } from '@/domain/format/formatPhone';

/** The account's contact, or the order's sender while the account's is unknown or incomplete. */
export function CustomerCard({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  const openUrl = useOpenUrl();
  const customer = order.staff_details?.customer;
  const phone = customer?.phone || order.sender.phone;

  const openContactUrl = (url: string) => void openUrl(url, t('customer.openFailed'));
  const subject = t('customer.subject', { code: order.code });

  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {customer?.full_name || order.sender.contact_name}
          </Text>
          <Text variant="caption" selectable>
            {formatPhone(phone)}
          </Text>
        </View>
        <IconButton
          icon={Phone}
          label={t('customer.call')}
          onPress={() => openContactUrl(buildTelUrl(phone))}
        />
        {customer && (
          <IconButton
            icon={Mail}
            label={t('customer.email')}
            onPress={() => openContactUrl(buildMailtoUrl(customer.email, subject))}
          />
        )}
      </View>
      {[customer?.company, customer?.email].filter(Boolean).map((line) => (
        <Text key={line} variant="caption" color="textMuted" selectable>
          {line}
        </Text>
      ))}
    </Card>
  );
}
