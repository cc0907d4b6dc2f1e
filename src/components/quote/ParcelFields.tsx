import { Fragment } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { NumberStepper } from '@/components/ui/NumberStepper';
import { Text } from '@/components/ui/Text';
import type { QuoteForm } from '@/features/quote/useQuoteForm';
import { translateFieldError } from '@/i18n/translateError';

const MAX_PACKAGE_COUNT = 50;
const SIDES = ['length', 'width', 'height'] as const;

export function ParcelFields({ form, submit }: Pick<QuoteForm, 'form' | 'submit'>) {
  const { t } = useTranslation('quote');
  const packages = useController({ control: form.control, name: 'packages' });
  const { errors } = useFormState({ control: form.control });
  const sideError = SIDES.map((side) => errors.dimensions_cm?.[side]).find(Boolean);

  return (
    <>
      <FieldRow control={form.control} labels={{ weight_kg: t('form.weight') }}>
        <FormTextField
          control={form.control}
          name="weight_kg"
          label={t('form.weight')}
          suffix="kg"
          isErrorHidden
          inputMode="decimal"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submit}
          className="flex-1"
        />
        <NumberStepper
          label={t('form.packages')}
          value={packages.field.value}
          onChange={packages.field.onChange}
          error={translateFieldError(packages.fieldState.error)}
          min={1}
          max={MAX_PACKAGE_COUNT}
          className="min-w-32 flex-1"
        />
      </FieldRow>
      <Field
        label={t('form.dimensions')}
        error={translateFieldError(sideError, { required: t('form.incompleteDimensions') })}
      >
        <View className="flex-row gap-1">
          {SIDES.map((side, index) => {
            const nextSide = SIDES[index + 1];
            return (
              <Fragment key={side}>
                <FormTextField
                  control={form.control}
                  name={`dimensions_cm.${side}`}
                  label={t(`form.${side}`)}
                  placeholder={t(`form.${side}`)}
                  isLabelHidden
                  isErrorHidden
                  isCentered
                  maxFontScale={1.2}
                  inputMode="decimal"
                  autoComplete="off"
                  returnKeyType={nextSide ? 'next' : 'done'}
                  onSubmitEditing={
                    nextSide ? () => form.setFocus(`dimensions_cm.${nextSide}`) : submit
                  }
                  className="flex-1"
                />
                {nextSide && (
                  <Text aria-hidden color="textMuted" className="self-center">
                    ×
                  </Text>
                )}
              </Fragment>
            );
          })}
        </View>
      </Field>
    </>
  );
}
