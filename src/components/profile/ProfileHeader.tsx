import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { LineIcon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/format/formatAddress';
import { formatPhone } from '@/domain/format/formatPhone';

/** A Vietnamese name ends with the given name. */
function getInitial(fullName: string): string {
  const [initial = ''] = Array.from(fullName.split(' ').at(-1) ?? '');
  return initial.toUpperCase();
}

export function ProfileHeader({ user, onEdit }: { user: User; onEdit: () => void }) {
  const { t } = useTranslation('profile');
  const address = user.default_address;

  return (
    <Hero className="gap-3">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-on-fill">
          <Text variant="heading" color="heroStart">
            {getInitial(user.full_name)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="heading" color="onFill">
            {user.full_name}
          </Text>
          <Text variant="caption" color="heroTextMuted" numberOfLines={2}>
            {user.company ?? t(`role.${user.role}`)}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">
        <DetailLine icon={Phone} text={formatPhone(user.phone)} />
        <DetailLine icon={MapPin} text={address ? formatAddress(address) : t('noAddress')} />
      </View>
      <Button
        variant="onHero"
        size="small"
        icon={Pencil}
        label={t('edit.title')}
        onPress={onEdit}
        className="self-start"
      />
    </Hero>
  );
}

function DetailLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="flex-row gap-2">
      <LineIcon icon={icon} color="heroTextMuted" size={15} />
      <Text variant="caption" color="onFill" numberOfLines={3} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
