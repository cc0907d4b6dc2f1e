import { type Ref, useState } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { Field, FieldBox, type FieldProps } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH, parseCodeInput } from '@/domain/account/accountForms';

// iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the caret:
// `caretHidden` would remove Paste from Android's long-press menu.
const HIDDEN_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeFieldProps extends FieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({ ref, value, onChange, ...fieldProps }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} className="flex-1">
              <FieldBox
                isFocused={isFocused && index === activeIndex}
                isInvalid={Boolean(fieldProps.error)}
              >
                <Text variant="heading" className="flex-1 py-3.5 text-center">
                  {value[index] ?? '\u00A0'}
                </Text>
              </FieldBox>
            </View>
          ))}
        </View>
        <Input
          ref={ref}
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          value={value}
          onChangeText={(text) => onChange(parseCodeInput(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          selection={{ start: value.length, end: value.length }}
          autoFocus
          keyboardType="number-pad"
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          style={[StyleSheet.absoluteFill, HIDDEN_INPUT_STYLE]}
        />
      </View>
    </Field>
  );
}
