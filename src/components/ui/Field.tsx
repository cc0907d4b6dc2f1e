import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineIcon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Marks the control without a message, where a row of narrow fields shows it instead. */
  isErrorHidden?: boolean;
  className?: string;
}

/** Arranges a control with its label, and its error or hint. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isErrorHidden = false,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  const message = isErrorHidden ? undefined : error;
  useAnnouncement(message && `${label}: ${message}`);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {message ? (
        <View role="alert" className="flex-row gap-1.5">
          <LineIcon icon={CircleAlert} color="danger" size={15} />
          <Text variant="caption" color="danger" className="flex-1">
            {message}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  isPill?: boolean;
  children: ReactNode;
}

/** The bordered box of a control. The ring is an overlay, so focus does not shift the layout. */
export function FieldBox({
  isFocused = false,
  isInvalid = false,
  isPill = false,
  children,
}: FieldBoxProps) {
  const radius = isPill ? 'rounded-full' : 'rounded-field';
  return (
    <View
      className={`flex-row items-center border bg-surface ${radius} ${isPill ? 'min-h-[46px]' : 'min-h-[50px]'} ${isInvalid ? 'border-danger' : 'border-border'}`}
    >
      {children}
      {isFocused && (
        <View
          className={`pointer-events-none absolute -inset-px border-2 ${radius} ${isInvalid ? 'border-danger' : 'border-primary'}`}
        />
      )}
    </View>
  );
}
