import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { copyText } from '@/components/ui/copyText';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/device/services';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useCreateTrackingLink, useRevokeTrackingLink } from '@/features/orders/orderMutations';
import { translateError } from '@/i18n/translateError';

export function TrackingLinkCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  return (
    <Card className="gap-3">
      <RowContent
        leading={<IconTile icon={Link} tone="primary" />}
        title={t('share.linkTitle')}
        subtitle={t('share.linkHint')}
      />
      {order.tracking_url ? (
        <ActiveLink order={order} url={order.tracking_url} />
      ) : (
        <CreateLinkButton order={order} />
      )}
    </Card>
  );
}

function CreateLinkButton({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const isOffline = useIsOffline();
  const creation = useCreateTrackingLink(order);
  const error = isOffline ? 'offline' : creation.error;
  return (
    <>
      {error && <Banner tone="warning" message={translateError(error)} />}
      <Button
        size="small"
        label={t('share.create')}
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={creation.mutate}
      />
    </>
  );
}

function ActiveLink({ order, url }: { order: Order; url: string }) {
  const { t } = useTranslation('orders');
  const { system } = useServices();
  const isOffline = useIsOffline();
  const revocation = useRevokeTrackingLink(order);
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);

  function shareLink() {
    system
      .shareText(t('share.text', { code: order.code, url }))
      .catch(() => showToast({ tone: 'danger', message: t('share.failed') }));
  }

  if (isConfirmingRevocation) {
    return (
      <>
        <Banner
          tone={revocation.isError ? 'danger' : 'warning'}
          message={revocation.isError ? translateError(revocation.error) : t('share.revokeWarning')}
        />
        <ButtonRow>
          <Button
            size="small"
            variant="secondary"
            label={t('share.keep')}
            onPress={() => setIsConfirmingRevocation(false)}
          />
          <Button
            size="small"
            variant="destructive"
            label={t('share.revokeConfirm')}
            isLoading={revocation.isPending}
            onPress={revocation.mutate}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <>
      <View className="rounded-field bg-surface-muted px-3 py-2.5">
        <Text variant="caption" numberOfLines={1} selectable>
          {url}
        </Text>
      </View>
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon={Copy}
          label={t('copy')}
          onPress={() => void copyText(url)}
        />
        <Button size="small" icon={Send} label={t('share.send')} onPress={shareLink} />
      </ButtonRow>
      <Button
        size="small"
        variant="destructiveText"
        label={t('share.revoke')}
        isDisabled={isOffline}
        className="-my-2"
        onPress={() => setIsConfirmingRevocation(true)}
      />
    </>
  );
}
