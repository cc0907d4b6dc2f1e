import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckedItem } from '@/api/generated';
import { Appear } from '@/components/ui/Appear';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import {
  buildMissingLines,
  calculateTypedValue,
  type DeclarationLineValues,
  EMPTY_DECLARATION_LINE,
} from '@/domain/booking/goodsForm';
import { formatVnd } from '@/domain/format/formatNumber';
import type { GoodsForm } from '@/features/booking/useGoodsStep';
import { useLanguage } from '@/i18n/useLanguage';

interface DeclarationEditorProps {
  form: GoodsForm;
  /** The scanned and described items, which prefill the lines. */
  items: CheckedItem[];
}

/** Memoised, because the step re-renders with each key of the description. */
export const DeclarationEditor = memo(function DeclarationEditor({
  form,
  items,
}: DeclarationEditorProps) {
  const { t } = useTranslation('booking');
  const { control } = form;
  const { field: toggle } = useController({ control, name: 'hasDeclaration' });
  const { field: purpose } = useController({ control, name: 'declaration.purpose' });
  const lines = useFieldArray({ control, name: 'declaration.lines' });

  function appendLines(newLines: DeclarationLineValues[]) {
    lines.append(newLines, { shouldFocus: false });
  }

  function toggleDeclaration(isOn: boolean) {
    toggle.onChange(isOn);
    if (!isOn || lines.fields.length > 0) return;
    appendLines(items.length > 0 ? buildMissingLines(items, []) : [EMPTY_DECLARATION_LINE]);
  }

  return (
    <>
      <ListCard>
        <View className="py-1">
          <SwitchRow
            label={t('declaration.title')}
            description={t('declaration.hint')}
            value={toggle.value}
            onChange={toggleDeclaration}
          />
        </View>
      </ListCard>
      {toggle.value && (
        <>
          <SegmentedControl
            label={t('declaration.purpose')}
            options={[
              { value: 'gift', label: t('declaration.gift'), icon: Gift },
              { value: 'sale', label: t('declaration.sale'), icon: Store },
            ]}
            value={purpose.value}
            onChange={purpose.onChange}
          />
          {lines.fields.map(({ id }, index) => (
            <Appear key={id}>
              <LineCard form={form} index={index} onRemove={() => lines.remove(index)} />
            </Appear>
          ))}
          <LineActions form={form} items={items} onAppend={appendLines} />
        </>
      )}
    </>
  );
});

interface LineCardProps {
  form: GoodsForm;
  index: number;
  onRemove: () => void;
}

function LineCard({ form, index, onRemove }: LineCardProps) {
  const { t } = useTranslation('booking');
  const number = index + 1;

  function getFieldProps(name: keyof DeclarationLineValues, nextName?: typeof name) {
    return {
      control: form.control,
      name: `declaration.lines.${index}.${name}`,
      autoComplete: 'off',
      returnKeyType: nextName ? 'next' : 'done',
      onSubmitEditing: nextName && (() => form.setFocus(`declaration.lines.${index}.${nextName}`)),
    } as const;
  }

  return (
    <Card className="gap-3">
      <View className="-my-2 -mr-2 flex-row items-center justify-between">
        <Text role="heading" weight="semibold">
          {t('declaration.line', { number })}
        </Text>
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('declaration.removeLine', { number })}
          onPress={onRemove}
        />
      </View>
      <FormTextField
        {...getFieldProps('description', 'quantity')}
        label={t('declaration.description')}
      />
      <FieldRow
        control={form.control}
        labels={{
          [`declaration.lines.${index}.quantity`]: t('declaration.quantity'),
          [`declaration.lines.${index}.unit_value_vnd`]: t('declaration.unitValue'),
        }}
      >
        <FormTextField
          {...getFieldProps('quantity', 'unit_value_vnd')}
          label={t('declaration.quantity')}
          isErrorHidden
          inputMode="numeric"
          className="flex-1"
        />
        <AmountField
          {...getFieldProps('unit_value_vnd')}
          label={t('declaration.unitValue')}
          isErrorHidden
          className="flex-[2]"
        />
      </FieldRow>
      <FormTextField
        {...getFieldProps('hs_code')}
        label={t('declaration.hsCode')}
        inputMode="decimal"
      />
    </Card>
  );
}

interface LineActionsProps extends DeclarationEditorProps {
  onAppend: (lines: DeclarationLineValues[]) => void;
}

/** Watches the typed lines, so that the cards above it do not re-render with each key. */
function LineActions({ form, items, onAppend }: LineActionsProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const lines = useWatch({ control: form.control, name: 'declaration.lines' });
  const missingLines = buildMissingLines(items, lines);

  return (
    <>
      {missingLines.length > 0 && (
        <Button
          variant="secondary"
          icon={Sparkles}
          label={t('declaration.addMissing', { count: missingLines.length })}
          onPress={() => onAppend(missingLines)}
        />
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('declaration.addLine')}
        onPress={() => onAppend([EMPTY_DECLARATION_LINE])}
      />
      <Card>
        <DetailRow
          label={t('declaration.total')}
          value={formatVnd(calculateTypedValue(lines), language)}
        />
      </Card>
    </>
  );
}
