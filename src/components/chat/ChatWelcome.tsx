import Ban from 'lucide-react-native/icons/ban';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CargoScan } from '@/api/generated';
import { ScanRow } from '@/components/scan/ScanRow';
import { Appear } from '@/components/ui/Appear';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

/** In a shorter window the large mascot would push the suggestions out of view. */
const FULL_LAYOUT_MIN_HEIGHT = 760;

const SUGGESTIONS = {
  customs: { icon: ShieldCheck, tone: 'success' },
  price: { icon: Calculator, tone: 'primary' },
  packing: { icon: Package, tone: 'warning' },
  scanReason: { icon: Ban, tone: 'danger' },
  scanPapers: { icon: FileText, tone: 'success' },
  scanPacking: { icon: Package, tone: 'warning' },
  scanPrice: { icon: Calculator, tone: 'primary' },
} as const;

type SuggestionName = keyof typeof SUGGESTIONS;

interface ChatWelcomeProps {
  scan: CargoScan | undefined;
  /** Undefined while no question can be sent. */
  onAsk: ((question: string) => void) | undefined;
}

export function ChatWelcome({ scan, onAsk }: ChatWelcomeProps) {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const prohibitedItem = scan?.items.find(({ verdict }) => verdict === 'prohibited');
  const suggestionNames: SuggestionName[] = scan
    ? [prohibitedItem ? 'scanReason' : 'scanPapers', 'scanPacking', 'scanPrice']
    : ['customs', 'price', 'packing'];
  const values = {
    country: scan ? getCountryName(scan.destination_code, language) : '',
    item: prohibitedItem?.name ?? '',
  };

  return (
    <View className="grow gap-2">
      <View className="grow justify-center">
        <EmptyState
          isCompact={scan !== undefined || height < FULL_LAYOUT_MIN_HEIGHT}
          title={t(scan ? 'welcome.scanTitle' : 'welcome.title')}
          message={t(scan ? 'welcome.scanMessage' : 'welcome.message')}
        />
        {scan && <ScanRow scan={scan} />}
      </View>
      {onAsk &&
        suggestionNames.map((name, index) => {
          const question = t(`suggestions.${name}`, values);
          return (
            <Appear key={name} index={index}>
              <Card onPress={() => onAsk(question)} className="flex-row items-center gap-3">
                <IconTile {...SUGGESTIONS[name]} size={32} />
                <Text weight="medium" className="flex-1">
                  {question}
                </Text>
              </Card>
            </Appear>
          );
        })}
    </View>
  );
}
