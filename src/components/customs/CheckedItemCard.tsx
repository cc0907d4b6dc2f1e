import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CheckedItem } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { formatDate } from '@/domain/format/formatDate';
import { capitalizeFirstWord } from '@/domain/text';
import { getSiteName } from '@/domain/webUrl';
import { useLanguage } from '@/i18n/useLanguage';

import { categoryIcons } from './categoryIcons';
import { VerdictChip } from './VerdictChip';

export function CheckedItemCard({ item }: { item: CheckedItem }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = t(`category.${item.category}`);
  const name = capitalizeFirstWord(item.name);
  const { quantity = 1, rule_updated_at: updatedAt } = item;
  const itemDetails = [name !== category && category, quantity > 1 && `×${quantity}`].filter(
    Boolean,
  );
  const ruleDetails = [
    item.source_url ? item.authority : t('rule.unverified'),
    updatedAt && t('rule.updatedAt', { date: formatDate(updatedAt, language) }),
  ].filter(Boolean);

  return (
    <Card className="gap-2">
      <View accessible>
        <RowContent
          leading={<IconTile icon={categoryIcons[item.category]} />}
          title={name}
          subtitle={itemDetails.join(' · ')}
          badge={<VerdictChip verdict={item.verdict} />}
        />
      </View>
      {item.note ? <Text variant="caption">{item.note}</Text> : null}
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {ruleDetails.map((detail) => (
            <Text
              key={detail}
              variant="badge"
              weight="regular"
              color="textMuted"
              className="shrink"
            >
              {detail}
            </Text>
          ))}
        </View>
        {item.source_url ? <SourceLink url={item.source_url} /> : null}
      </View>
    </Card>
  );
}

/** Names the linked site, which is often not the authority that made the rule. */
function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const site = getSiteName(url);
  if (!site) return null;

  return (
    <Pressable
      role="link"
      aria-label={`${t('rule.source')} ${site}`}
      onPress={() => openUrl(url, t('rule.openFailed', { site }))}
      className="-my-2.5 min-h-11 flex-row items-center gap-1 py-2.5 active:opacity-60"
    >
      <Text variant="caption" color="textMuted">
        {t('rule.source')}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        numberOfLines={1}
        className="shrink"
      >
        {site}
      </Text>
      <Icon icon={ExternalLink} color="primary" size={13} />
    </Pressable>
  );
}
