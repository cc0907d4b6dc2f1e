import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FieldBox, type FieldProps } from './Field';
import { playHaptic } from './haptics';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface NumberStepperProps extends FieldProps {
  value: number;
  /** The buttons stay within the bounds. A typed integer is passed on for the form to validate. */
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function NumberStepper({ value, onChange, min, max, ...fieldProps }: NumberStepperProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { label, error } = fieldProps;

  function stepBy(delta: number) {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  function handleChangeText(text: string) {
    if (/^\d*$/.test(text.trim())) onChange(Number(text));
  }

  return (
    <Field {...fieldProps}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <IconButton
          variant="plain"
          icon={Minus}
          label={t('field.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => stepBy(-1)}
        />
        <Input
          aria-label={label}
          inputMode="numeric"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          value={isFocused && value === 0 ? '' : String(value)}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-12 min-w-0 flex-1 px-0"
          style={{ textAlign: 'center' }}
        />
        <IconButton
          variant="plain"
          icon={Plus}
          label={t('field.increase', { label })}
          isDisabled={value >= max}
          onPress={() => stepBy(1)}
        />
      </FieldBox>
    </Field>
  );
}
