import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import flags from '../../../assets/countries/flags.json';

const shapesByCountryCode: Partial<Record<string, string>> = flags;

interface FlagProps {
  countryCode: string;
  size?: number;
}

/** A decorative round flag; an unknown `countryCode` gives a plain disc. */
export const Flag = memo(function Flag({ countryCode, size = 36 }: FlagProps) {
  const shapes = shapesByCountryCode[countryCode];
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-surface-muted"
      style={{ width: size, height: size }}
    >
      {shapes ? (
        <SvgXml xml={`<svg viewBox="0 0 512 512">${shapes}</svg>`} width={size} height={size} />
      ) : null}
      <View className="absolute inset-0 rounded-full border border-black/10" />
    </View>
  );
});
