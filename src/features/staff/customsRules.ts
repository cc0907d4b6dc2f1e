import { useQuery } from '@tanstack/react-query';

import {
  type CustomsRuleInput,
  deleteItemRule,
  listCustomsRules,
  listItemKinds,
  saveCategoryRule,
  saveItemRule,
} from '@/api/generated';
import type { RuleSubject } from '@/domain/staff/customsRule';
import { queryClient } from '@/features/query/queryClient';

const getRulesKey = (scope: string) => ['customs-rules', scope];

/** The rules of `scope`, with the item kinds that name them. */
export function useCustomsRules(scope: string) {
  return useQuery({
    queryKey: getRulesKey(scope),
    async queryFn({ signal }) {
      const [rules, itemKinds] = await Promise.all([
        listCustomsRules({ path: { scope }, signal }),
        listItemKinds({ signal }),
      ]);
      return { rules: rules.data.items, itemKinds: itemKinds.data.items };
    },
  });
}

const refetchRules = (scope: string) =>
  queryClient.invalidateQueries({ queryKey: getRulesKey(scope) });

export async function storeRule(
  scope: string,
  subject: RuleSubject,
  body: CustomsRuleInput,
): Promise<void> {
  if (subject.item_kind) {
    await saveItemRule({ path: { scope, item_kind: subject.item_kind }, body });
  } else {
    await saveCategoryRule({ path: { country_code: scope, category: subject.category }, body });
  }
  await refetchRules(scope);
}

export async function removeItemRule(scope: string, itemKind: string): Promise<void> {
  await deleteItemRule({ path: { scope, item_kind: itemKind } });
  await refetchRules(scope);
}
