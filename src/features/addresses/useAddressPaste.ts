import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { parseAddress } from '@/api/generated';
import { type AddressValues, applyParsedAddress } from '@/domain/addresses/addressForm';
import { cleanText } from '@/domain/text';

import type { AddressBinding } from './bindAddress';

/** Fills `address` from the clipboard. The sheet takes over when that is empty, denied or fails. */
export function useAddressPaste(address: AddressBinding) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetText, setSheetText] = useState('');
  const [replacedValues, setReplacedValues] = useState<AddressValues>();

  const parsing = useMutation({
    async mutationFn(text: string) {
      const country_code = address.getValues().country_code || undefined;
      return (await parseAddress({ body: { text, country_code } })).data;
    },
    onSuccess(parsed) {
      const values = address.getValues();
      address.setValues(applyParsedAddress(values, parsed));
      setReplacedValues(values);
      setIsSheetOpen(false);
      setSheetText('');
    },
    onError(_error, text) {
      setSheetText(text);
      setIsSheetOpen(true);
    },
  });

  async function pasteClipboard() {
    if (parsing.isPending) return;
    const text = await getStringAsync().catch(() => '');
    if (cleanText(text)) {
      parsing.mutate(text);
    } else {
      parsing.reset();
      setIsSheetOpen(true);
    }
  }

  function undoPaste() {
    if (replacedValues) address.setValues(replacedValues);
    setReplacedValues(undefined);
  }

  return {
    pasteClipboard,
    undoPaste,
    canUndo: replacedValues !== undefined,
    isParsing: parsing.isPending,
    sheetProps: {
      isOpen: isSheetOpen,
      text: sheetText,
      error: parsing.error,
      isParsing: parsing.isPending,
      onChangeText: setSheetText,
      onClose: () => setIsSheetOpen(false),
      onSubmit: () => parsing.mutate(sheetText),
    },
  };
}
