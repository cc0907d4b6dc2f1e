import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<InputProps, 'maxLength'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isPill isFocused={isFocused}>
      <View className="pl-4">
        <Icon icon={Search} color="textMuted" size={18} />
      </View>
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('field.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </FieldBox>
  );
}
