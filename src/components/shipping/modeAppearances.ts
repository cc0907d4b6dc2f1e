import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import Zap from 'lucide-react-native/icons/zap';

import type { Mode } from '@/api/generated';
import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tones';

export const modeAppearances: Record<Mode, { icon: IconComponent; tone: Tone }> = {
  air: { icon: Plane, tone: 'primary' },
  express: { icon: Zap, tone: 'warning' },
  sea: { icon: Ship, tone: 'success' },
};
