import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton';
import { EmailVerification } from '@/components/profile/EmailVerification';
import { LanguageCard } from '@/components/profile/LanguageCard';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { config } from '@/config';
import { useServices } from '@/device/services';
import { usePushPermission } from '@/features/notifications/pushPermission';
import { useCurrentUser } from '@/features/session/session';

export default function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common', 'contact']);
  const user = useCurrentUser();
  const pushPermission = usePushPermission();
  const { system } = useServices();

  return (
    <Screen title={t('common:tabs.profile')}>
      <ProfileHeader user={user} onEdit={() => router.navigate('/profile/edit')} />
      <EmailVerification user={user} />
      {pushPermission === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('push.denied')}
          action={{ label: t('push.openSettings'), onPress: system.openSettings }}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon={MapPin} tone="primary" />}
          title={t('links.addresses')}
          onPress={() => router.navigate('/addresses')}
        />
        <ListRow
          leading={<IconTile icon={ScanLine} tone="success" />}
          title={t('links.scans')}
          onPress={() => router.navigate('/scan/history')}
        />
        <ListRow
          leading={<IconTile icon={Headset} tone="warning" />}
          title={t('contact:title')}
          onPress={() => router.navigate('/contact')}
        />
      </ListCard>
      <SectionHeader title={t('sections.signIn')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={AtSign} />}
          title={t('email.title')}
          subtitle={user.email}
          onPress={() => router.navigate('/profile/email')}
        />
        <ListRow
          leading={<IconTile icon={KeyRound} />}
          title={t(user.has_password ? 'password.change' : 'password.set')}
          subtitle={user.has_password ? undefined : t('password.none')}
          onPress={() => router.navigate('/profile/password')}
        />
      </ListCard>
      <SectionHeader title={t('sections.app')} />
      <LanguageCard />
      <ListCard>
        <ListRow
          leading={<IconTile icon={ScrollText} />}
          title={t('licences.title')}
          onPress={() => router.navigate('/profile/licences')}
        />
      </ListCard>
      <SignOutButton />
      <DeleteAccountButton />
      <Text variant="caption" color="textMuted" className="text-center">
        {t('version', { version: config.appVersion })}
      </Text>
    </Screen>
  );
}
