import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import History from 'lucide-react-native/icons/history';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { zCountryCode } from '@/api/generated/zod.gen';
import { CountryField } from '@/components/country/CountryField';
import { CameraNotice } from '@/components/photo/CameraNotice';
import { NameCheck, NameCheckActions } from '@/components/scan/NameCheck';
import { PhotoActions } from '@/components/scan/PhotoActions';
import { PhotoScanIntro } from '@/components/scan/PhotoScanIntro';
import { RecentScans } from '@/components/scan/RecentScans';
import { UnsentScanBanner } from '@/components/scan/UnsentScanBanner';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCameraPermission } from '@/device/useCameraPermission';
import { useDestinations } from '@/features/destinations/useDestinations';
import { openScanHistory } from '@/features/scan/scanNavigation';
import { useScanDestination } from '@/features/scan/useScanDestination';

const paramsSchema = z.object({ destination: zCountryCode.catch('') });

export default function ScanCargoScreen() {
  const { t } = useTranslation('scan');
  const params = paramsSchema.parse(useLocalSearchParams());
  const destinations = useDestinations();
  const destination = useScanDestination(params.destination);
  const { permission, recoverPermission } = useCameraPermission();
  const isCameraDenied = permission === 'denied';
  const [mode, setMode] = useState<'photo' | 'names'>('photo');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function validateBeforePhoto(): boolean {
    if (destination.validate()) return true;
    playHaptic('error');
    scrollRef.current?.scrollTo({ y: 0 });
    return false;
  }

  return (
    <Screen
      title={t('title')}
      onBack={router.back}
      scrollRef={scrollRef}
      actions={<IconButton icon={History} label={t('history.title')} onPress={openScanHistory} />}
      footer={
        mode === 'photo' ? (
          <PhotoActions
            destinationCode={destination.code}
            isCameraDenied={isCameraDenied}
            onRecoverPermission={recoverPermission}
            validateDestination={validateBeforePhoto}
          />
        ) : (
          <NameCheckActions destinationCode={destination.code} />
        )
      }
    >
      <CountryField
        label={t('destination.label')}
        destinations={destinations.data}
        value={destination.code}
        onChange={destination.setCode}
        error={destination.isMissing ? t('destination.required') : undefined}
      />
      <SegmentedControl
        label={t('mode.label')}
        options={[
          { value: 'photo', label: t('mode.photo'), icon: Camera },
          { value: 'names', label: t('mode.names'), icon: Keyboard },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'photo' ? (
        <>
          <UnsentScanBanner />
          {isCameraDenied ? (
            <CameraNotice
              title={t('camera.permission.title')}
              message={t('camera.permission.message')}
            />
          ) : (
            <PhotoScanIntro />
          )}
          <RecentScans />
        </>
      ) : (
        <NameCheck destinationCode={destination.code} validateDestination={destination.validate} />
      )}
    </Screen>
  );
}
