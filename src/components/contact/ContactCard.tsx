import Copy from 'lucide-react-native/icons/copy';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { copyText } from '@/components/ui/copyText';
import type { IconComponent } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/device/services';

interface ContactCardProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  channel: 'phone' | 'email';
  icon: IconComponent;
  /** The number or address as it is shown and copied. */
  text: string;
  url: string;
}

export function ContactCard({ channel, icon, text, url, variant }: ContactCardProps) {
  const { t } = useTranslation('contact');
  const { system } = useServices();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function openContact() {
    setIsUnavailable(!(await system.openUrl(url)));
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {t(`${channel}.label`)}
          </Text>
          <Text selectable variant="control" weight="semibold">
            {text}
          </Text>
        </View>
        <IconButton icon={Copy} label={t(`${channel}.copy`)} onPress={() => copyText(text)} />
      </View>
      {isUnavailable && <Banner tone="danger" message={t(`${channel}.unavailable`)} />}
      <Button variant={variant} icon={icon} label={t(`${channel}.action`)} onPress={openContact} />
    </Card>
  );
}
