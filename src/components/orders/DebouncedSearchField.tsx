import { useEffect, useEffectEvent, useState } from 'react';

import { SearchField } from '@/components/ui/SearchField';
import { cleanText } from '@/domain/text';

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
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(cleanText(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <SearchField
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
