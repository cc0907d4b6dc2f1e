import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { CheckedItemCard } from '@/components/customs/CheckedItemCard';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { formatTransitDays } from '@/components/shipping/formatTransitDays';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import {
  type BookingDraft,
  buildOrderInput,
  getSelectedOption,
} from '@/domain/booking/bookingDraft';
import { getCountryName } from '@/domain/country';
import { formatAddress, formatLocality, formatStreet } from '@/domain/format/formatAddress';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { formatPhone } from '@/domain/format/formatPhone';
import { calculateDeclaredValue } from '@/domain/orders/declaration';
import { editStep, useDraftStore } from '@/features/booking/draftStore';
import { type ConfirmCallbacks, useConfirmBooking } from '@/features/booking/useConfirmBooking';
import { useGoodsCheck } from '@/features/booking/useGoodsCheck';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useHasElapsed } from '@/features/timers/useHasElapsed';
import { useLanguage } from '@/i18n/useLanguage';

import { ReviewHero } from './ReviewHero';
import { type StepProps, StepScreen } from './StepScreen';
import { SummaryRow } from './SummaryRow';

/** Confirm appears where Continue was, so it ignores the second tap of a slow double tap. */
const CONFIRM_DELAY_MS = 700;

export function ReviewStep({ initialDraft, ...callbacks }: StepProps & ConfirmCallbacks) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const isOffline = useIsOffline();
  const isConfirmEnabled = useHasElapsed(CONFIRM_DELAY_MS);
  const draft = useDraftStore((state) => state.draft) ?? initialDraft;
  const { confirmBooking, isPending, errorCode, previousPriceVnd } = useConfirmBooking(callbacks);
  const { sender, receiver, goods, scanId } = draft;
  const check = useGoodsCheck(receiver.country_code, goods.goods_description, scanId);
  const prohibitedItems = check.items.filter(({ verdict }) => verdict === 'prohibited');
  const option = getSelectedOption(draft);

  const footer = (
    <>
      {option && previousPriceVnd !== undefined && (
        <Banner
          tone="warning"
          title={t('review.newPriceTitle')}
          message={t(
            option.price_vnd === previousPriceVnd ? 'review.samePrice' : 'review.newPrice',
            {
              price: formatVnd(option.price_vnd, language),
              previousPrice: formatVnd(previousPriceVnd, language),
            },
          )}
        />
      )}
      <Button
        label={t('review.confirm')}
        onPress={confirmBooking}
        isLoading={isPending}
        isDisabled={isOffline || !isConfirmEnabled}
      />
    </>
  );

  return (
    <StepScreen step="review" errorCode={errorCode} footer={footer}>
      {option && <ReviewHero sender={sender} receiver={receiver} option={option} />}
      <ProhibitedBanner count={prohibitedItems.length} countryCode={receiver.country_code} />
      {prohibitedItems.map((item) => (
        <CheckedItemCard key={item.name} item={item} />
      ))}
      {check.hasFailed && <Banner tone="warning" message={t('goods.checkFailed')} />}
      <PartiesCard draft={draft} />
      <ShipmentCard draft={draft} />
      <Banner icon={Handshake} message={t('review.partners')} />
    </StepScreen>
  );
}

function PartiesCard({ draft: { sender, receiver, saveAddress } }: { draft: BookingDraft }) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  return (
    <Card className="gap-3">
      <SummaryRow
        leading={<IconTile icon={MapPin} />}
        overline={t('review.address')}
        title={formatStreet(receiver)}
        details={[
          `${formatLocality(receiver)}, ${getCountryName(receiver.country_code, language)}`,
          saveAddress && t('review.addressIsSaved'),
        ]}
        editLabel={t('edit.address')}
        onEdit={() => editStep('destination')}
      />
      <Divider />
      <SummaryRow
        leading={<IconTile icon={User} />}
        overline={t('contacts.receiver')}
        title={receiver.contact_name}
        details={[formatPhone(receiver.phone)]}
        editLabel={t('edit.receiver')}
        onEdit={() => editStep('contacts')}
      />
      <Divider />
      <SummaryRow
        leading={<IconTile icon={Send} />}
        overline={t('contacts.sender')}
        title={sender.contact_name}
        details={[formatPhone(sender.phone), formatAddress(sender)]}
        editLabel={t('edit.sender')}
        onEdit={() => editStep('contacts')}
      />
    </Card>
  );
}

function ShipmentCard({ draft }: { draft: BookingDraft }) {
  const { t } = useTranslation(['booking', 'common']);
  const language = useLanguage();
  const { quote, goods, scanId } = draft;
  const option = getSelectedOption(draft);
  const declaration = buildOrderInput(draft)?.declaration;
  const declarationSummary =
    declaration &&
    t('review.declaration', {
      purpose: t(`declaration.${declaration.purpose}`),
      count: declaration.lines.length,
      value: formatVnd(calculateDeclaredValue(declaration), language),
    });

  return (
    <Card className="gap-3">
      {quote && option && (
        <>
          <SummaryRow
            leading={<IconTile {...modeAppearances[option.mode]} />}
            overline={t('review.service')}
            title={[t(`common:mode.${option.mode}`), formatTransitDays(option)].join(' · ')}
            details={[
              t('review.parcel', {
                count: quote.packages,
                weight: formatWeightKg(quote.weight_kg, language),
              }),
              t('review.chargeableWeight', {
                weight: formatWeightKg(option.chargeable_kg, language),
              }),
            ]}
            editLabel={t('edit.service')}
            onEdit={() => editStep('quote')}
          />
          <Divider />
        </>
      )}
      <SummaryRow
        leading={<IconTile icon={Package} />}
        overline={t('review.goods')}
        title={goods.goods_description}
        details={[scanId && t('review.hasScan'), declarationSummary]}
        editLabel={t('edit.goods')}
        onEdit={() => editStep('goods')}
      />
    </Card>
  );
}
