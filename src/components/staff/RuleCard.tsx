import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/customs/categoryIcons';
import { VerdictChip } from '@/components/customs/VerdictChip';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { RuleEntry, RuleSubject } from '@/domain/staff/customsRule';
import { getSiteName } from '@/domain/webUrl';
import { useLanguage } from '@/i18n/useLanguage';

import { LastEdit } from './LastEdit';

interface RuleCardProps {
  entry: RuleEntry;
  onOpen: (subject: RuleSubject) => void;
}

export function RuleCard({ entry: { subject, rule }, onOpen }: RuleCardProps) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();
  const site = getSiteName(rule?.source_url ?? '');
  return (
    <Card className="gap-2" onPress={() => onOpen(subject)}>
      <RowContent
        leading={<IconTile icon={categoryIcons[subject.category]} />}
        title={subject.name}
        subtitle={rule ? undefined : t('rules.missing')}
        badge={
          rule ? (
            <VerdictChip verdict={rule.verdict} />
          ) : (
            <StatusChip icon={Plus} tone="primary" label={t('rules.create')} />
          )
        }
      />
      <Text variant="caption" color={rule ? 'text' : 'textMuted'} numberOfLines={2}>
        {rule ? rule[`note_${language}`] : t('rules.missingNote')}
      </Text>
      {rule && (
        <View>
          <Text variant="badge" weight="regular" color="textMuted" numberOfLines={1}>
            {site ? `${t('common:rule.source')} ${site}` : t('common:rule.unverified')}
          </Text>
          <LastEdit record={rule} />
        </View>
      )}
    </Card>
  );
}
