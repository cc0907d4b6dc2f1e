import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zCategory, zCountryCode } from '@/api/generated/zod.gen';
import { RuleEditor } from '@/components/staff/RuleEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import {
  ALL_DESTINATIONS,
  findRule,
  getItemSubject,
  ruleScopeSchema,
} from '@/domain/staff/customsRule';
import { useCustomsRules } from '@/features/staff/customsRules';

const paramsSchema = z.union([
  z.object({ scope: ruleScopeSchema, item_kind: z.string() }),
  z.object({ scope: zCountryCode, category: zCategory }),
]);

export default function CustomsRuleScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  const query = useCustomsRules(params?.scope ?? ALL_DESTINATIONS);

  if (!params) return <Redirect href="/staff/rules" />;
  if (!query.data) return <PendingScreen title={t('rules.title')} query={query} />;

  const subject =
    'item_kind' in params
      ? getItemSubject(query.data.itemKinds, params.item_kind)
      : { category: params.category, name: t(`common:category.${params.category}`) };
  return (
    <RuleEditor
      key={Object.values(params).join(':')}
      scope={params.scope}
      subject={subject}
      rule={findRule(query.data.rules, subject)}
    />
  );
}
