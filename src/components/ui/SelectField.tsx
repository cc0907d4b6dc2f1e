import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** Shows the current choice; `onPress` opens the sheet that changes it. */
export function SelectField({
  value,
  placeholder,
  leading,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <FieldBox isInvalid={Boolean(fieldProps.error)}>
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => onPress()}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 py-2 active:opacity-60"
        >
          {leading}
          <Text
            variant="control"
            weight="regular"
            color={value ? 'text' : 'textMuted'}
            className="flex-1"
          >
            {text}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" />
        </Pressable>
      </FieldBox>
    </Field>
  );
}
