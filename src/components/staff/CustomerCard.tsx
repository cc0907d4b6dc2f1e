import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/device/services';
import { formatPhone } from '@/domain/formatPhone';

/** The account's contact, or the order's sender while the account's is unknown or incomplete. */
export function CustomerCard({ order }: { order: Order }) {
  const { t } = useTranslation('staff');
  const { system } = useServices();
  const customer = order.staff_details?.customer;
  const phone = customer?.phone || order.sender.phone;

  async function openContactUrl(url: string) {
    if (await system.openUrl(url)) return;
    showToast({ tone: 'danger', message: t('customer.openFailed') });
  }

  function composeEmail(email: string) {
    const subject = encodeURIComponent(t('customer.subject', { code: order.code }));
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    return openContactUrl(`mailto:${recipient}?subject=${subject}`);
  }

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
          onPress={() => void openContactUrl(`tel:${phone}`)}
        />
        {customer && (
          <IconButton
            icon={Mail}
            label={t('customer.email')}
            onPress={() => void composeEmail(customer.email)}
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
