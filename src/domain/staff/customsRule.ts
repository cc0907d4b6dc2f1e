import { z } from 'zod';

import type { Category, CustomsRule, ItemKind } from '@/api/generated';
import { zCountryCode, zVerdict } from '@/api/generated/zod.gen';
import { foldAccents } from '@/domain/text';

/** The scope of the item rules that apply to every destination. */
export const ALL_DESTINATIONS = 'all';

export const ruleScopeSchema = z.union([z.literal(ALL_DESTINATIONS), zCountryCode]);

/** What a rule applies to: an item kind or, without `item_kind`, a whole category. */
export interface RuleSubject {
  name: string;
  category: Category;
  item_kind?: string;
}

export interface RuleEntry {
  subject: RuleSubject;
  rule: CustomsRule | undefined;
}

export type RuleRow = RuleEntry | 'categories' | 'items';

export const ruleFormSchema = z.object({
  verdict: zVerdict,
  note_vi: z.string().trim().min(1),
  note_en: z.string().trim().min(1),
  authority: z.string().trim(),
  source_url: z.string().trim(),
});

export type RuleValues = z.input<typeof ruleFormSchema>;

export function toRuleValues(rule: CustomsRule | undefined): RuleValues {
  return {
    verdict: rule?.verdict ?? 'restricted',
    note_vi: rule?.note_vi ?? '',
    note_en: rule?.note_en ?? '',
    authority: rule?.authority ?? '',
    source_url: rule?.source_url ?? '',
  };
}

export function findRule(rules: CustomsRule[], subject: RuleSubject): CustomsRule | undefined {
  return rules.find((rule) =>
    subject.item_kind
      ? rule.item_kind === subject.item_kind
      : !rule.item_kind && rule.category === subject.category,
  );
}

/** A rule outlives an item kind that an upgrade removes; its id then serves as the name. */
export function getItemSubject(itemKinds: ItemKind[], id: string): RuleSubject {
  return (
    itemKinds.find((kind) => kind.item_kind === id) ?? {
      item_kind: id,
      name: id,
      category: 'other',
    }
  );
}

/** Reports whether each word of `searchText` occurs in `texts`, ignoring accents and case. */
export function matchesSearch(texts: (string | undefined)[], searchText: string): boolean {
  const searchKey = foldAccents(texts.join(' '));
  return foldAccents(searchText)
    .split(' ')
    .every((word) => searchKey.includes(word));
}

interface RuleRowOptions {
  rules: CustomsRule[];
  /** Each is listed even without a rule. */
  categories: RuleSubject[];
  itemKinds: ItemKind[];
  searchText: string;
}

/** Lists the matching categories and then the matching item rules, each under its heading. */
export function buildRuleRows({
  rules,
  categories,
  itemKinds,
  searchText,
}: RuleRowOptions): RuleRow[] {
  function buildSection(heading: 'categories' | 'items', subjects: RuleSubject[]): RuleRow[] {
    const entries = subjects
      .map((subject) => ({ subject, rule: findRule(rules, subject) }))
      .filter(({ subject, rule }) =>
        matchesSearch([subject.name, rule?.note_vi, rule?.note_en], searchText),
      );
    return entries.length > 0 ? [heading, ...entries] : [];
  }

  const items = rules
    .flatMap((rule) => (rule.item_kind ? getItemSubject(itemKinds, rule.item_kind) : []))
    .sort((first, second) => (foldAccents(first.name) < foldAccents(second.name) ? -1 : 1));
  return [...buildSection('categories', categories), ...buildSection('items', items)];
}
