import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StatusEvent } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/domain/format/formatDate';
import { formatVnd } from '@/domain/format/formatNumber';
import { buildTimeline, type TimelineEntry } from '@/domain/orders/orderTimeline';
import { useLanguage } from '@/i18n/useLanguage';
import { typeScale } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

const MARKER_CLASS_NAMES: Record<TimelineEntry['kind'], string> = {
  completed: 'bg-primary-fill',
  current: 'border-[6px] border-primary-fill bg-on-fill',
  upcoming: 'border-2 border-border',
  cancelled: 'bg-danger-fill',
  update: 'bg-primary-soft',
};

export function OrderTimeline({ events }: { events: StatusEvent[] }) {
  const entries = buildTimeline(events);
  return (
    <Card>
      {entries.map((entry, index) => (
        <TimelineRow key={index} entry={entry} nextEntry={entries[index + 1]} />
      ))}
    </Card>
  );
}

function TimelineMarker({ kind }: Pick<TimelineEntry, 'kind'>) {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${MARKER_CLASS_NAMES[kind]}`}
    >
      {kind === 'completed' && <Icon icon={Check} color="onFill" size={14} />}
      {kind === 'cancelled' && <Icon icon={X} color="onFill" size={14} />}
      {kind === 'update' && <View className="h-2 w-2 rounded-full bg-primary" />}
    </View>
  );
}

function TimelineRow({ entry, nextEntry }: { entry: TimelineEntry; nextEntry?: TimelineEntry }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { kind, at, note, confirmed_vnd: priceVnd } = entry;
  // Keeps the marker centred on the title's first line as the text grows.
  const markerOffset = (typeScale.body.lineHeight * (useFontScale() - 1)) / 2;
  const isUpcoming = kind === 'upcoming';
  const updateTitle = t(priceVnd === undefined ? 'timeline.note' : 'timeline.priceUpdate');
  const title = kind === 'update' ? updateTitle : t(`milestone.${entry.status}`);

  return (
    <View
      accessible
      accessibilityLabel={isUpcoming ? t('timeline.upcoming', { milestone: title }) : undefined}
      className="flex-row gap-3"
    >
      <View className="items-center" style={{ top: markerOffset }}>
        <TimelineMarker kind={kind} />
        {nextEntry && (
          <View
            className={`w-0.5 flex-1 ${nextEntry.kind === 'upcoming' ? 'bg-border' : 'bg-primary-fill'}`}
          />
        )}
      </View>
      <View className={`flex-1 ${nextEntry ? 'pb-3' : ''}`}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            weight={isUpcoming || kind === 'update' ? 'regular' : 'semibold'}
            color={isUpcoming ? 'textMuted' : 'text'}
            className="max-w-full"
          >
            {title}
          </Text>
          {at ? (
            <Text variant="caption" color="textMuted">
              {formatDateTime(at, language)}
            </Text>
          ) : null}
        </View>
        {priceVnd !== undefined && (
          <Text variant="caption" weight="medium">
            {t('timeline.price', { price: formatVnd(priceVnd, language) })}
          </Text>
        )}
        {note ? (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
