import { useTranslation } from 'react-i18next';

import type { RateCard } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getCountryName } from '@/domain/country';
import { rateCardFormSchema, type RateCardValues, toRateCardValues } from '@/domain/staff/rateCard';
import { useApiForm } from '@/features/forms/useApiForm';
import { type RateCardKey, removeRateCard, storeRateCard } from '@/features/staff/rateCards';
import { useLanguage } from '@/i18n/useLanguage';

import { EditorScreen, showEditorSuccess } from './EditorScreen';
import { LastEdit } from './LastEdit';
import { PricePreview } from './PricePreview';

interface RateCardEditorProps {
  cardKey: RateCardKey;
  /** Undefined for a new card. */
  card: RateCard | undefined;
}

export function RateCardEditor({ cardKey, card }: RateCardEditorProps) {
  const { t } = useTranslation(['staff', 'common']);
  const language = useLanguage();
  const mode = t(`common:mode.${cardKey.mode}`);
  const country = getCountryName(cardKey.country_code, language);
  const editor = useApiForm({
    schema: rateCardFormSchema,
    defaultValues: toRateCardValues(card, language),
    async onSubmit(input) {
      await storeRateCard(cardKey, input);
      showEditorSuccess(t('rates.saved'));
    },
  });
  const { control, setFocus } = editor.form;

  const deletion = card && {
    label: t('rates.delete'),
    title: t('rates.deleteTitle'),
    message: t('rates.deleteMessage', { mode, country }),
    async onConfirm() {
      await removeRateCard(cardKey);
      showEditorSuccess(t('rates.deleted'));
    },
  };

  const bindField = (name: keyof RateCardValues, nextName?: keyof RateCardValues) =>
    ({
      control,
      name,
      keyboardType: 'number-pad',
      autoComplete: 'off',
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && setFocus(nextName),
    }) as const;
  const amountErrorMessages = { invalid_number: t('invalidAmount') };
  const dayProps = {
    className: 'flex-1',
    suffix: t('rates.days'),
    isErrorHidden: true,
  };

  return (
    <EditorScreen
      title={mode}
      subtitle={country}
      editor={editor}
      saveLabel={t('rates.save')}
      deletion={deletion}
    >
      <PricePreview control={control} />
      <Card className="gap-3">
        <AmountField
          {...bindField('base_vnd', 'per_kg_vnd')}
          errorMessages={amountErrorMessages}
          label={t('rates.base')}
        />
        <AmountField
          {...bindField('per_kg_vnd', 'min_kg')}
          errorMessages={amountErrorMessages}
          label={t('rates.perKgLabel')}
        />
        <FormTextField
          {...bindField('min_kg', 'transit_min')}
          label={t('rates.minimum')}
          hint={t('rates.minimumHint')}
          suffix="kg"
          keyboardType="decimal-pad"
        />
      </Card>
      <SectionHeader title={t('rates.transit')} />
      <Card>
        <FieldRow
          control={control}
          labels={{ transit_min: t('rates.transitMin'), transit_max: t('rates.transitMax') }}
          errorMessages={{ invalid_number: t('rates.invalidDays') }}
        >
          <FormTextField
            {...bindField('transit_min', 'transit_max')}
            {...dayProps}
            label={t('rates.transitMin')}
          />
          <FormTextField
            {...bindField('transit_max')}
            {...dayProps}
            label={t('rates.transitMax')}
          />
        </FieldRow>
      </Card>
      {card && <LastEdit record={card} />}
    </EditorScreen>
  );
}
