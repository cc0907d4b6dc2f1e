import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatNumber, formatVnd } from '@/domain/format/formatNumber';
import { parseVnd } from '@/domain/parseNumber';
import type { OrderUpdateForm } from '@/features/staff/useOrderUpdateForm';
import { useLanguage } from '@/i18n/useLanguage';

interface OrderUpdateFieldsProps {
  order: Order;
  update: OrderUpdateForm;
}

export function OrderUpdateFields({ order, update }: OrderUpdateFieldsProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { form, forwardStatuses, targetStatus, selectStatus } = update;
  return (
    <>
      <SectionHeader title={t('order.update')} />
      <Card className="gap-3">
        {forwardStatuses.length > 0 && (
          <Field label={t('order.nextStatus')}>
            <View
              role="radiogroup"
              aria-label={t('order.nextStatus')}
              className="flex-row flex-wrap gap-x-1.5 gap-y-1"
            >
              {forwardStatuses.map((status) => (
                <Chip
                  key={status}
                  label={t(`common:status.${status}`)}
                  isSelected={status === targetStatus}
                  onPress={() => selectStatus(status)}
                />
              ))}
            </View>
          </Field>
        )}
        {update.isPriceEditable && <PriceField order={order} update={update} />}
        <FormTextField
          control={form.control}
          name="note"
          label={t('order.note')}
          placeholder={t('order.notePlaceholder')}
          autoComplete="off"
          multiline
        />
      </Card>
      <Card className="gap-3">
        <FormTextField
          control={form.control}
          name="carrier"
          label={t('order.carrier')}
          placeholder="DHL, FedEx, EMS…"
          autoComplete="off"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('tracking_number')}
        />
        <FormTextField
          control={form.control}
          name="tracking_number"
          label={t('order.trackingNumber')}
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </>
  );
}

function PriceField({ order, update: { form } }: OrderUpdateFieldsProps) {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const price = parseVnd(useWatch({ control: form.control, name: 'confirmed_vnd' }));

  function describeDifference(): string {
    const estimate = formatVnd(order.estimated_vnd, language);
    if (!price.ok) return t('order.price.estimate', { estimate });
    const differenceVnd = price.value - order.estimated_vnd;
    if (differenceVnd === 0) return t('order.price.equal');
    const amount = formatVnd(Math.abs(differenceVnd), language);
    return t(differenceVnd > 0 ? 'order.price.higher' : 'order.price.lower', { amount, estimate });
  }

  return (
    <AmountField
      control={form.control}
      name="confirmed_vnd"
      label={t('order.price.label')}
      placeholder={t('example', { value: formatNumber(order.estimated_vnd, language) })}
      hint={describeDifference()}
      errorMessages={{ invalid_number: t('invalidAmount') }}
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
