import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { useServices, type DocumentService } from '@/device/services';
import { buildInvoice } from '@/domain/paperwork/invoice';
import { buildLabels } from '@/domain/paperwork/labels';

const DOCUMENTS = {
  invoice: { icon: FileText, build: buildInvoice },
  labels: { icon: QrCode, build: buildLabels },
};

/** Prints or shares the invoice and the labels. Both are made on the phone, so they work offline. */
export function PaperworkCard({ order }: { order: Order }) {
  const { t } = useTranslation('paperwork');
  return (
    <ListCard>
      <DocumentRow
        order={order}
        kind="invoice"
        hint={t(order.declaration ? 'invoice.hint' : 'invoice.undeclaredHint')}
      />
      <DocumentRow order={order} kind="labels" hint={t('labels.hint', { count: order.packages })} />
    </ListCard>
  );
}

interface DocumentRowProps {
  order: Order;
  kind: keyof typeof DOCUMENTS;
  hint: string;
}

function DocumentRow({ order, kind, hint }: DocumentRowProps) {
  const { t } = useTranslation('paperwork');
  const { documents } = useServices();
  const { icon, build } = DOCUMENTS[kind];
  const output = useMutation({
    mutationFn: (action: keyof DocumentService) => documents[action](build(order)),
  });
  const pendingAction = output.isPending ? output.variables : undefined;

  return (
    <View className="gap-3 py-3.5">
      <RowContent leading={<IconTile icon={icon} />} title={t(`${kind}.title`)} subtitle={hint} />
      {output.isError && <Banner tone="danger" message={t('failed')} />}
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon={Printer}
          label={t('print')}
          accessibilityLabel={t(`${kind}.print`)}
          isLoading={pendingAction === 'print'}
          onPress={() => output.mutate('print')}
        />
        <Button
          size="small"
          variant="secondary"
          icon={Share}
          label={t('share')}
          accessibilityLabel={t(`${kind}.share`)}
          isLoading={pendingAction === 'sharePdf'}
          onPress={() => output.mutate('sharePdf')}
        />
      </ButtonRow>
    </View>
  );
}
