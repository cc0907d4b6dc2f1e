import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A caption above the title. */
  overline?: string;
  subtitle?: string;
  /** Adds a back button and makes the title compact. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, overline, subtitle, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />}
      <View className="flex-1">
        {overline ? (
          <Text variant="caption" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={onBack ? 'section' : 'title'}
          numberOfLines={2}
          maxFontScale={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions && <View className="max-w-[55%] flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
