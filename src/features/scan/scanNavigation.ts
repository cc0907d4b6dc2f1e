import { router } from 'expo-router';

export function openScan(id: string): void {
  router.navigate({ pathname: '/scan/[id]', params: { id } });
}

export function openScanHistory(): void {
  router.navigate('/scan/history');
}
