import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { playHaptic } from '@/components/ui/haptics';
import { getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

interface ProhibitedBannerProps {
  /** The number of prohibited items; nothing is rendered for 0. */
  count: number;
  countryCode: string;
  /** Replaces the advice to take the items out. */
  message?: string;
}

export function ProhibitedBanner({ count, countryCode, message }: ProhibitedBannerProps) {
  const { t } = useTranslation();
  const country = getCountryName(countryCode, useLanguage());
  const isVisible = count > 0;

  useEffect(() => {
    if (isVisible) playHaptic('error');
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Banner
      tone="critical"
      title={t('prohibitedBanner.title', { count, country })}
      message={message ?? t('prohibitedBanner.message', { count })}
    />
  );
}
