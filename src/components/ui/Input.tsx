import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, typeScale } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';
import { usePalette } from '@/theme/usePalette';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  maxFontScale?: number;
}

/**
 * A borderless text input in the app's font. Inside a sheet it registers as the keyboard's target,
 * which @gorhom/bottom-sheet requires of a custom input before it moves above the keyboard.
 */
export function Input({ maxFontScale, onFocus, onBlur, style, ...props }: InputProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontScale = useFontScale(maxFontScale);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.primary}
      // iOS number pads have no return key. React Native adds a button, by default in English.
      inputAccessoryViewButtonLabel={t(
        props.returnKeyType === 'next' ? 'actions.continue' : 'actions.done',
      )}
      style={[
        {
          color: palette.text,
          fontFamily: fontFamilies.regular,
          fontSize: typeScale.control.fontSize * fontScale,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      onFocus={(event) => {
        keyboardState?.set({ ...keyboardState.get(), target: event.nativeEvent.target });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (keyboardState && keyboardState.get().target === event.nativeEvent.target) {
          keyboardState.set({ ...keyboardState.get(), target: undefined });
        }
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
