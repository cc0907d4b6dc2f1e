import { useTranslation } from 'react-i18next';

import { SavedAddressEditor } from '@/components/addresses/SavedAddressEditor';
import { createSavedAddress } from '@/features/addresses/savedAddresses';

export default function NewAddressScreen() {
  const { t } = useTranslation('addresses');
  return <SavedAddressEditor title={t('list.add')} onSave={createSavedAddress} />;
}
