import type { CheckedItem, Verdict } from '@/api/generated';

export const VERDICTS_BY_STRICTNESS: Verdict[] = ['prohibited', 'restricted', 'allowed'];

export function countVerdict(items: CheckedItem[], verdict: Verdict): number {
  return items.filter((item) => item.verdict === verdict).length;
}

/** Returns undefined for no `items`, which must not read as allowed. */
export function getStrictestVerdict(items: CheckedItem[]): Verdict | undefined {
  return VERDICTS_BY_STRICTNESS.find((verdict) => countVerdict(items, verdict) > 0);
}

/** Items with the same verdict keep their order. */
export function sortByStrictness<Item extends CheckedItem>(items: Item[]): Item[] {
  return VERDICTS_BY_STRICTNESS.flatMap((verdict) =>
    items.filter((item) => item.verdict === verdict),
  );
}
