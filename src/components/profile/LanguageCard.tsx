import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { zLanguage } from '@/api/generated/zod.gen';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { changeLanguage } from '@/features/preferences/language';
import { useLanguage } from '@/i18n/useLanguage';

export function LanguageCard() {
  const { t } = useTranslation(['profile', 'auth']);
  const language = useLanguage();
  return (
    <Card className="gap-3">
      <RowContent
        leading={<IconTile icon={Languages} />}
        title={t('language.title')}
        subtitle={t('language.hint')}
      />
      <SegmentedControl
        label={t('language.title')}
        options={zLanguage.options.map((value) => ({
          value,
          label: t(`auth:languageNames.${value}`),
        }))}
        value={language}
        onChange={changeLanguage}
      />
    </Card>
  );
}
