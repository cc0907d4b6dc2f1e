import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Droplets from 'lucide-react-native/icons/droplets';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Category } from '@/api/generated';
import type { IconComponent } from '@/components/ui/Icon';

export const categoryIcons: Record<Category, IconComponent> = {
  electronics: Smartphone,
  batteries: BatteryCharging,
  food: Utensils,
  cosmetics: SprayCan,
  liquids: Droplets,
  clothing: Shirt,
  documents: FileText,
  medicine: Pill,
  other: Package,
};
