import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { ProhibitedBanner } from '@/components/customs/ProhibitedBanner';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countVerdict } from '@/domain/customs/verdicts';
import { isAwaitingPickup } from '@/domain/orders/orderTimeline';

import { AddressCard } from './AddressCard';
import { CarrierCard } from './CarrierCard';
import { FlaggedItems } from './FlaggedItems';
import { GoodsCard } from './GoodsCard';
import { OrderHero } from './OrderHero';
import { OrderTimeline } from './OrderTimeline';
import { ParcelCard } from './ParcelCard';
import { PriceCard } from './PriceCard';

interface OrderDetailsProps {
  order: Order;
  onOpenScan: (scanId: string) => void;
}

export function OrderDetails({ order, onOpenScan }: OrderDetailsProps) {
  const { t } = useTranslation('orders');
  const { scan_id: scanId } = order;
  return (
    <>
      <OrderHero order={order} />
      {isAwaitingPickup(order.status) && (
        <ProhibitedBanner
          count={countVerdict(order.flagged_items, 'prohibited')}
          countryCode={order.receiver.country_code}
        />
      )}
      <OrderTimeline events={order.events} />
      <CarrierCard order={order} />
      <PriceCard order={order} />
      <FlaggedItems order={order} />
      <SectionHeader title={t('parcel.title')} />
      <ParcelCard parcel={order} />
      <GoodsCard description={order.goods_description} declaration={order.declaration} />
      {scanId ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon={ScanLine} tone="primary" />}
            title={t('goods.scanTitle')}
            subtitle={t('goods.scanSubtitle')}
            onPress={() => onOpenScan(scanId)}
          />
        </ListCard>
      ) : null}
      <SectionHeader title={t('address.title')} />
      <AddressCard sender={order.sender} receiver={order.receiver} />
    </>
  );
}
