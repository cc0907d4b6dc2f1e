import { useEffect, useEffectEvent, useState } from 'react';

import { cleanText } from '@/domain/text';
import { useDebouncedValue } from '@/features/timers/useDebouncedValue';

import { SearchField } from './SearchField';

const DEBOUNCE_DELAY_MS = 300;
/** The API's limit on the `q` parameter. */
const MAX_SEARCH_LENGTH = 100;

interface DebouncedSearchFieldProps {
  placeholder: string;
  /** Receives the cleaned text after a pause in typing. */
  onSearch: (searchText: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not re-render the list. */
export function DebouncedSearchField({ placeholder, onSearch }: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(cleanText(text), DEBOUNCE_DELAY_MS);
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);

  return (
    <SearchField
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
