import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCharacters } from '@/domain/text';
import { useFontScale } from '@/theme/useFontScale';

import { Field, FieldBox, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

const MAX_MULTILINE_HEIGHT = 176;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'textAlign'> {
  icon?: IconComponent;
  suffix?: string;
  isCentered?: boolean;
  /** Shows a counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  /** Returns the text that stands for `value` while the field is not focused. */
  formatBlurredValue?: (value: string) => string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isErrorHidden,
  className,
  icon,
  suffix,
  isCentered = false,
  characterLimit,
  formatBlurredValue,
  value,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const maxHeight = MAX_MULTILINE_HEIGHT * useFontScale();
  const sizeClassName = inputProps.multiline ? 'my-2 min-h-20 py-1' : 'min-h-12 py-2';

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isErrorHidden={isErrorHidden}
      className={className}
    >
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && (
          <View className="-mr-1 pl-3.5">
            <Icon icon={icon} color="textMuted" size={18} />
          </View>
        )}
        <Input
          aria-label={label}
          value={value && formatBlurredValue && !isFocused ? formatBlurredValue(value) : value}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 ${isCentered ? 'px-0' : 'px-3.5'} ${sizeClassName}`}
          style={[{ maxHeight }, isCentered && { textAlign: 'center' }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
      {characterLimit !== undefined && (
        <CharacterCounter text={value ?? ''} limit={characterLimit} />
      )}
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'danger' : 'textMuted'}
      className="text-right"
    >
      {characterCount}/{limit}
    </Text>
  );
}
