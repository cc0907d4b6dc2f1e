import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/customs/categoryIcons';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useExtraCaretClearance } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { appendItem, getLastItem } from '@/domain/customs/itemList';
import { foldAccents } from '@/domain/text';
import { useItemSuggestions } from '@/features/scan/useItemSuggestions';
import { MAX_ITEM_TEXT_LENGTH } from '@/features/scan/useNameCheck';

const EXAMPLE_KEYS = ['shrimpPaste', 'powerBank', 'coffee', 'porkFloss', 'sweater'] as const;

/** Keeps the chips and the first verdict above the keyboard. */
const RESULT_CLEARANCE = 140;

interface ItemTextProps {
  text: string;
  onChange: (text: string) => void;
}

/** One row of chips follows the field: completions during an item, and examples between items. */
export function ItemListField({
  text,
  isTooLong,
  onChange,
}: ItemTextProps & { isTooLong: boolean }) {
  const { t } = useTranslation(['scan', 'common']);
  useExtraCaretClearance(RESULT_CLEARANCE);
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
      {getLastItem(text) ? (
        <SuggestionChips text={text} onChange={onChange} />
      ) : (
        <ExampleChips text={text} onChange={onChange} />
      )}
    </View>
  );
}

function SuggestionChips({ text, onChange }: ItemTextProps) {
  const { t } = useTranslation('scan');
  const suggestions = useItemSuggestions(text);

  if (suggestions.length === 0) {
    return (
      <View className="min-h-11 justify-center">
        <Text variant="caption" color="textMuted">
          {t('names.nextItemHint')}
        </Text>
      </View>
    );
  }
  return (
    <ChipRow>
      {suggestions.map(({ name, category, completedText }) => (
        <Chip
          key={name}
          label={name}
          icon={categoryIcons[category]}
          onPress={() => onChange(completedText)}
        />
      ))}
    </ChipRow>
  );
}

function ExampleChips({ text, onChange }: ItemTextProps) {
  const { t } = useTranslation('scan');
  const foldedText = foldAccents(text);
  const names = EXAMPLE_KEYS.map((key) => t(`names.examples.${key}`)).filter(
    (name) => !foldedText.includes(foldAccents(name)),
  );
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={t('names.addExample', { name })}
          icon={Plus}
          onPress={() => onChange(appendItem(text, name))}
        />
      ))}
    </ChipRow>
  );
}
