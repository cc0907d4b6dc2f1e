import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormGuard } from '@/components/ui/FormGuard';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useIsOffline } from '@/features/connectivity/connectivity';
import type { useApiForm } from '@/features/forms/useApiForm';

interface EditorScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle: string;
  editor: ReturnType<typeof useApiForm<Input, Output>>;
  saveLabel: string;
  /** Absent when the record cannot be deleted. */
  deletion?: { label: string; title: string; message: string; onConfirm: () => Promise<void> };
  children: ReactNode;
}

/** Confirms a save or a deletion. */
export function showEditorSuccess(message: string): void {
  playHaptic('success');
  showToast({ tone: 'success', message });
}

/** The frame of a record's form: Save, and Delete with its confirmation. Either one closes it. */
export function EditorScreen<Input extends FieldValues, Output>({
  editor,
  saveLabel,
  deletion,
  children,
  ...headerProps
}: EditorScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useMutation({ mutationFn: deletion?.onConfirm });
  const { isDirty, isSubmitSuccessful } = editor.form.formState;

  function openSheet() {
    removal.reset();
    setIsSheetOpen(true);
  }

  return (
    <Screen
      {...headerProps}
      onBack={router.back}
      actions={
        deletion && (
          <IconButton
            icon={Trash2}
            label={deletion.label}
            isDisabled={isOffline}
            onPress={openSheet}
          />
        )
      }
      footer={<SubmitButton label={saveLabel} apiForm={editor} />}
    >
      {children}
      {deletion && (
        <ConfirmSheet
          isOpen={isSheetOpen && !removal.isSuccess}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={() => removal.mutate()}
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t('actions.delete')}
          isLoading={removal.isPending}
          error={removal.error}
        />
      )}
      <FormGuard
        isDirty={isDirty}
        isSaved={isSubmitSuccessful || removal.isSuccess}
        onSaved={router.back}
      />
    </Screen>
  );
}
