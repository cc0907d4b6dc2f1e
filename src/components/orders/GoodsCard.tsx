import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Declaration, DeclarationLine } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatVnd } from '@/domain/format/formatNumber';
import { calculateDeclaredValue, calculateLineValue } from '@/domain/orders/declaration';
import { useLanguage } from '@/i18n/useLanguage';

interface GoodsCardProps {
  description: string;
  declaration?: Declaration;
}

export function GoodsCard({ description, declaration }: GoodsCardProps) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  return (
    <Card className="gap-2.5">
      <View accessible>
        <Text variant="caption" color="textMuted">
          {t('goods.title')}
        </Text>
        <Text>{description}</Text>
      </View>
      {declaration && (
        <>
          <Divider />
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="caption" color="textMuted">
              {t('goods.declaration')}
            </Text>
            <StatusChip label={t(`goods.${declaration.purpose}`)} />
          </View>
          {declaration.lines.map((line, index) => (
            <DeclarationRow key={index} line={line} />
          ))}
          <Divider />
          <DetailRow
            label={t('goods.total')}
            value={formatVnd(calculateDeclaredValue(declaration), language)}
          />
        </>
      )}
    </Card>
  );
}

function DeclarationRow({ line }: { line: DeclarationLine }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  return (
    <View accessible>
      <Text weight="medium">{line.description}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="textMuted">
          {formatNumber(line.quantity, language)} × {formatVnd(line.unit_value_vnd, language)}
        </Text>
        <Text variant="caption" weight="medium" className="ml-auto">
          {formatVnd(calculateLineValue(line), language)}
        </Text>
      </View>
      {line.hs_code ? (
        <Text variant="caption" color="textMuted">
          {t('goods.hsCode', { code: line.hs_code })}
        </Text>
      ) : null}
    </View>
  );
}
