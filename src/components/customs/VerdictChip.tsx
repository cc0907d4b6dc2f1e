import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { Verdict } from '@/api/generated';
import { StatusChip } from '@/components/ui/StatusChip';

const APPEARANCES = {
  allowed: { tone: 'success', icon: Check },
  restricted: { tone: 'warning', icon: TriangleAlert },
  prohibited: { tone: 'danger', icon: Ban },
} as const satisfies Record<Verdict, unknown>;

export function VerdictChip({ verdict, label }: { verdict: Verdict; label?: string }) {
  const { t } = useTranslation();
  return <StatusChip label={label ?? t(`verdict.${verdict}`)} {...APPEARANCES[verdict]} />;
}
