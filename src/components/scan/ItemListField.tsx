import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/customs/categoryIcons';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { appendItem } from '@/domain/itemList';
import { foldAccents } from '@/domain/text';
import { useItemSuggestions } from '@/features/scan/useItemSuggestions';
import { MAX_ITEM_TEXT_LENGTH } from '@/features/scan/useNameCheck';

const EXAMPLE_KEYS = ['shrimpPaste', 'powerBank', 'coffee', 'porkFloss', 'sweater'] as const;

interface ItemListFieldProps {
  text: string;
  isTooLong: boolean;
  onChange: (text: string) => void;
}

/** One row of chips follows the field: completions of the last item, or else examples. */
export function ItemListField({ text, isTooLong, onChange }: ItemListFieldProps) {
  const { t } = useTranslation(['scan', 'common']);
  const suggestions = useItemSuggestions(text);
  const foldedText = foldAccents(text);
  const examples = EXAMPLE_KEYS.map((key) => t(`names.examples.${key}`)).filter(
    (name) => !foldedText.includes(foldAccents(name)),
  );

  return (
    <View className="gap-1.5">
      <TextField
        multiline
        label={t('names.label')}
        placeholder={t('names.placeholder')}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        error={isTooLong ? t('common:limit.too_long', { limit: MAX_ITEM_TEXT_LENGTH }) : undefined}
        characterLimit={isTooLong ? MAX_ITEM_TEXT_LENGTH : undefined}
      />
      {suggestions.length > 0 ? (
        <ChipRow key="suggestions">
          {suggestions.map(({ name, category, completedText }) => (
            <Chip
              key={name}
              label={name}
              icon={categoryIcons[category]}
              onPress={() => onChange(completedText)}
            />
          ))}
        </ChipRow>
      ) : (
        <ChipRow key="examples">
          {examples.map((name) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('names.addExample', { name })}
              icon={Plus}
              onPress={() => onChange(appendItem(text, name))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
