import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { ATTRIBUTIONS } from '@/domain/account/attributions';

export function AttributionSection({ group }: { group: keyof typeof ATTRIBUTIONS }) {
  const { t } = useTranslation(['profile', 'common']);
  const openUrl = useOpenUrl();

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
            onPress={() => openUrl(url, t('common:rule.openFailed', { site: url }))}
          />
        ))}
      </ListCard>
    </>
  );
}
