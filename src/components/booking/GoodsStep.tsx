import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckedItem } from '@/api/generated';
import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { Appear } from '@/components/ui/Appear';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { getCountryName } from '@/domain/country';
import { countVerdict } from '@/domain/customs/verdicts';
import { updateDraft } from '@/features/booking/draftStore';
import { useGoodsStep } from '@/features/booking/useGoodsStep';
import { useLanguage } from '@/i18n/useLanguage';

import { DeclarationEditor } from './DeclarationEditor';
import { ScanLink } from './ScanLink';
import { ContinueButton, type StepProps, StepScreen } from './StepScreen';

export function GoodsStep({ initialDraft }: StepProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const { form, submit, formErrorCode, scanId, scan, items, isChecking, hasFailed } =
    useGoodsStep(initialDraft);
  const countryCode = initialDraft.receiver.country_code;
  const scanError = initialDraft.fieldErrors?.find(({ field }) => field === 'scan_id');
  const isScanRefused = scanError && scanId === initialDraft.scanId;

  return (
    <StepScreen
      step="goods"
      errorCode={isScanRefused ? scanError.code : formErrorCode}
      footer={<ContinueButton onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="goods_description"
          label={t('goods.description')}
          placeholder={t('goods.placeholder')}
          hint={t('goods.hint', { country: getCountryName(countryCode, language) })}
          autoComplete="off"
          multiline
        />
      </Card>
      <ProhibitedBanner count={countVerdict(items, 'prohibited')} countryCode={countryCode} />
      <ScanLink
        destinationCode={countryCode}
        isLinked={scanId !== undefined}
        scan={scan}
        onChange={(newScanId) => updateDraft({ scanId: newScanId })}
      />
      {hasFailed && <Banner tone="warning" message={t('goods.checkFailed')} />}
      {(items.length > 0 || isChecking) && <SectionHeader title={t('goods.checkTitle')} />}
      {isChecking && items.length === 0 && <SkeletonCards count={1} />}
      <CheckedItemList items={items} />
      <DeclarationEditor form={form} items={items} />
    </StepScreen>
  );
}

/** Memoised, because the step re-renders with each key of the description. */
const CheckedItemList = memo(function CheckedItemList({ items }: { items: CheckedItem[] }) {
  return items.map((item) => (
    <Appear key={item.name}>
      <CheckedItemCard item={item} />
    </Appear>
  ));
});
