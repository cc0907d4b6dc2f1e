import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/device/services';
import { ATTRIBUTIONS } from '@/domain/attributions';

export function AttributionSection({ group }: { group: keyof typeof ATTRIBUTIONS }) {
  const { t } = useTranslation(['profile', 'common']);
  const { system } = useServices();

  async function openSite(url: string) {
    if (await system.openUrl(url)) return;
    showToast({ tone: 'danger', message: t('common:rule.openFailed', { site: url }) });
  }

  return (
    <>
      <SectionHeader title={t(`licences.${group}.title`)} />
      <Text variant="caption" color="textMuted">
        {t(`licences.${group}.message`)}
      </Text>
      <ListCard>
        {ATTRIBUTIONS[group].map(({ name, licence, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={licence}
            trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
            onPress={() => openSite(url)}
          />
        ))}
      </ListCard>
    </>
  );
}
