import { useIsOffline } from '@/features/connectivity/connectivity';
import { translateError } from '@/i18n/translateError';

import { Banner } from './Banner';
import { Button } from './Button';

interface SubmitButtonProps {
  label: string;
  /** The result of `useApiForm`. */
  apiForm: { submit(): void; isSubmitting: boolean; formErrorCode?: string };
}

/** A form's main button, under the failure that belongs to none of its fields. */
export function SubmitButton({ label, apiForm }: SubmitButtonProps) {
  const { submit, isSubmitting, formErrorCode } = apiForm;
  const isOffline = useIsOffline();
  return (
    <>
      {formErrorCode && <Banner tone="danger" message={translateError(formErrorCode)} />}
      <Button label={label} onPress={submit} isLoading={isSubmitting} isDisabled={isOffline} />
    </>
  );
}
