import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to `segmentCount`. A fraction fills part of a segment. */
  value: number;
  segmentCount?: number;
}

export function ProgressBar({ label, value, segmentCount = 1 }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((value / segmentCount) * 100)}
      className="flex-row gap-1"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} className="h-1 flex-1 overflow-hidden rounded-full bg-border">
          <View
            className="h-1 rounded-full bg-primary"
            style={{ width: `${Math.min(1, Math.max(0, value - index)) * 100}%` }}
          />
        </View>
      ))}
    </View>
  );
}
