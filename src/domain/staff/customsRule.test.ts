import type { CustomsRule, ItemKind } from '@/api/generated';

import { buildRuleRows, type RuleSubject, toRuleValues } from './customsRule';

const food: RuleSubject = { category: 'food', name: 'Thực phẩm' };
const pork: ItemKind = { category: 'food', item_kind: 'pork', name: 'Thịt lợn' };
const porkRule: CustomsRule = {
  ...toRuleValues(undefined),
  scope: 'JP',
  category: 'food',
  item_kind: 'pork',
  updated_at: '2027-01-08T05:00:00Z',
};
const options = { rules: [porkRule], categories: [food], itemKinds: [pork], searchText: '' };

describe('buildRuleRows', () => {
  it('lists a category without a rule, and does not give it the rule of one of its items', () => {
    const expected = [
      'categories',
      { subject: food, rule: undefined },
      'items',
      { subject: pork, rule: porkRule },
    ];
    expect(buildRuleRows(options)).toEqual(expected);
  });

  it.each(['lon thit', 'THỊT LỢN'.normalize('NFD')])('finds an item by %s', (searchText) => {
    const expected = ['items', { subject: pork, rule: porkRule }];
    expect(buildRuleRows({ ...options, searchText })).toEqual(expected);
  });

  it('names a rule by its id when its item kind is unknown', () => {
    const [, actual] = buildRuleRows({ ...options, categories: [], itemKinds: [] });
    expect(actual).toMatchObject({ subject: { name: 'pork' }, rule: porkRule });
  });
});
