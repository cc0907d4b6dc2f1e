import { trimItemList } from '@/domain/customs/itemList';
import { countCharacters } from '@/domain/text';
import { useCustomsCheck } from '@/features/customs/useCustomsCheck';

import { useItemText } from './scanInput';

/** The bound of `q` in GET /customs/check. */
export const MAX_ITEM_TEXT_LENGTH = 1000;

/** Checks the typed list. Text over the limit is not sent: a truncated list could hide an item. */
export function useNameCheck(destinationCode: string) {
  const text = useItemText((state) => state.text);
  const isTooLong = countCharacters(text) > MAX_ITEM_TEXT_LENGTH;
  const goods = isTooLong ? '' : trimItemList(text);
  return { ...useCustomsCheck(destinationCode, goods), text, goods, isTooLong };
}
