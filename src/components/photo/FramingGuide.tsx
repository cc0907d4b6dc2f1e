import { View } from 'react-native';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-card border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-card border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-card border-b-[3px] border-r-[3px]',
];

/** Four white corner marks, `inset` from the edges of the parent. */
export function FramingGuide({
  inset = 0,
  cornerSize = 26,
}: {
  inset?: number;
  cornerSize?: number;
}) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute"
      style={{ top: inset, right: inset, bottom: inset, left: inset }}
    >
      {CORNER_CLASS_NAMES.map((className) => (
        <View
          key={className}
          className={`absolute border-on-fill ${className}`}
          style={{ width: cornerSize, height: cornerSize }}
        />
      ))}
    </View>
  );
}
