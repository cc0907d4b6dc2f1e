import { router, Stack, useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { Appear } from '@/components/ui/Appear';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { BOOKING_STEPS, type BookingDraft, type BookingStep } from '@/domain/booking/bookingDraft';
import { goToPreviousStep, setDraft, useDraftStore } from '@/features/booking/draftStore';
import { translateError } from '@/i18n/translateError';

export interface StepProps {
  /** The draft as it was when the step opened; typing does not re-render the whole step. */
  initialDraft: BookingDraft;
}

interface StepScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'footer' | 'scrollRef' | 'children'
> {
  step: BookingStep;
  /** A failure of the footer's action that belongs to no field. */
  errorCode?: string;
}

/** The frame of every step: title, progress, Back, and Close with its question. */
export function StepScreen({ step, errorCode, footer, scrollRef, children }: StepScreenProps) {
  const { t } = useTranslation('booking');
  const hasProgress = useDraftStore((state) => state.draft?.hasProgress);
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
  const stepNumber = BOOKING_STEPS.indexOf(step) + 1;
  const title = t(`steps.${step}`);
  const progress = t('progress', { number: stepNumber, total: BOOKING_STEPS.length });
  useAnnouncement(`${progress}. ${title}`);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', goToPreviousStep);
      return () => subscription.remove();
    }, []),
  );

  function leaveBooking() {
    setIsCloseSheetOpen(false);
    router.back();
  }

  function discardDraft() {
    leaveBooking();
    setDraft(undefined);
  }

  return (
    <Screen
      title={title}
      subtitle={progress}
      onBack={stepNumber > 1 ? goToPreviousStep : leaveBooking}
      actions={
        <IconButton
          icon={X}
          label={t('close.label')}
          onPress={hasProgress ? () => setIsCloseSheetOpen(true) : leaveBooking}
        />
      }
      toolbar={
        <ProgressBar label={progress} value={stepNumber} segmentCount={BOOKING_STEPS.length} />
      }
      footer={
        <>
          {errorCode ? <Banner tone="danger" message={translateError(errorCode)} /> : null}
          {footer}
        </>
      }
      scrollRef={scrollRef}
    >
      {/* On iOS a swipe would leave the whole booking, where Back goes to the previous step. */}
      <Stack.Screen options={{ gestureEnabled: stepNumber === 1 }} />
      <Appear effect="fade">
        <View className="gap-3">{children}</View>
      </Appear>
      <ConfirmSheet
        isOpen={isCloseSheetOpen}
        onClose={() => setIsCloseSheetOpen(false)}
        onConfirm={discardDraft}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.discard')}
      >
        <Button label={t('close.keep')} onPress={leaveBooking} className="-mb-3 mt-2" />
      </ConfirmSheet>
    </Screen>
  );
}

export function ContinueButton(props: { onPress: () => void; isLoading?: boolean }) {
  const { t } = useTranslation(['booking', 'common']);
  const returnsToReview = useDraftStore((state) => state.draft?.returnsToReview);
  return <Button label={t(returnsToReview ? 'toReview' : 'common:actions.continue')} {...props} />;
}
