import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { ScanRow } from '@/components/scan/ScanRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { openScan } from '@/features/scan/scanNavigation';
import { useScanList } from '@/features/scan/scanQueries';

export default function ScanHistoryScreen() {
  const { t } = useTranslation('scan');
  const query = useScanList();
  return (
    <Screen title={t('history.title')} onBack={router.back} body="list">
      <PaginatedList
        query={query}
        items={query.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScanRow scan={item} onPress={() => openScan(item.id)} />}
        empty={
          <EmptyState
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('title'), icon: ScanLine, onPress: () => router.dismissTo('/scan') }}
          />
        }
      />
    </Screen>
  );
}
