import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useOscillation } from './useOscillation';

export type MascotMood = 'idle' | 'thinking' | 'celebrating' | 'concerned';

const VIEW_BOX = '-5 10 110 84';
const ASPECT_RATIO = 110 / 84;
const INK = '#0C2350';

/** `lift` is a fraction of the width. */
const MOODS = {
  idle: { durationMs: 1400, lift: 0.03, tiltDegrees: 0, mouth: 'M44 67q6 6 12 0' },
  thinking: { durationMs: 600, lift: 0.02, tiltDegrees: 5, mouth: 'M46 69h8' },
  celebrating: { durationMs: 380, lift: 0.08, tiltDegrees: 0, mouth: 'M44 66q6 11 12 0z' },
  concerned: { durationMs: 2000, lift: 0.015, tiltDegrees: 0, mouth: 'M45 71q5-5 10 0' },
} as const;

interface MascotProps {
  mood?: MascotMood;
  /** The width in points. */
  size?: number;
  /** Disables the animation, for repeated instances such as chat avatars. */
  isStatic?: boolean;
}

/** The winged parcel of assets/images/mascot.svg, in layers that move separately. */
export function Mascot({ mood = 'idle', size = 110, isStatic = false }: MascotProps) {
  return (
    <View aria-hidden style={{ width: size, height: size / ASPECT_RATIO }}>
      {isStatic ? (
        <>
          <Wings />
          <Parcel mood={mood} />
        </>
      ) : (
        <AnimatedLayers mood={mood} size={size} />
      )}
    </View>
  );
}

function AnimatedLayers({ mood, size }: { mood: MascotMood; size: number }) {
  const { durationMs, lift, tiltDegrees } = MOODS[mood];
  const progress = useOscillation(durationMs);
  const bodyStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateY: -progress.get() * lift * size },
        { rotate: `${(progress.get() * 2 - 1) * tiltDegrees}deg` },
      ],
    }),
    [progress, lift, size, tiltDegrees],
  );
  const wingStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleY: 1 - progress.get() * 0.25 }] }),
    [progress],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, bodyStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, wingStyle]}>
        <Wings />
      </Animated.View>
      <Parcel mood={mood} />
    </Animated.View>
  );
}

function Wings() {
  const wing = (
    <>
      <Ellipse cx={9} cy={47} rx={13} ry={5} transform="rotate(28 9 47)" />
      <Ellipse cx={10} cy={55} rx={11} ry={4.5} transform="rotate(8 10 55)" />
      <Ellipse cx={12} cy={62} rx={8} ry={4} transform="rotate(-14 12 62)" />
    </>
  );
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G fill="#A9C7FF">
        {wing}
        <G transform="translate(100 0) scale(-1 1)">{wing}</G>
      </G>
    </Svg>
  );
}

function Parcel({ mood }: { mood: MascotMood }) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Rect x={15} y={20} width={70} height={64} rx={15} fill="#F5AE4F" />
      <Path d="M15 36c0-10 6-16 15-16h40c9 0 15 6 15 16z" fill="#E4932C" />
      <Path d="M42 20h16v22l-4-3-4 3-4-3-4 3z" fill="#FFF1D6" />
      <Ellipse cx={27} cy={66} rx={4.5} ry={2.6} fill="#EE7F55" />
      <Ellipse cx={73} cy={66} rx={4.5} ry={2.6} fill="#EE7F55" />
      <G stroke={INK} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d={MOODS[mood].mouth} fill={mood === 'celebrating' ? INK : 'none'} />
        {mood === 'celebrating' && <Path d="M32 58q5-7 10 0M58 58q5-7 10 0" />}
      </G>
      {mood !== 'celebrating' && (
        <G transform={mood === 'thinking' ? 'translate(3 -3)' : 'translate(0 0)'}>
          <Ellipse cx={37} cy={57} rx={4} ry={5.5} fill={INK} />
          <Ellipse cx={63} cy={57} rx={4} ry={5.5} fill={INK} />
          <Circle cx={38.5} cy={55} r={1.4} fill="#FFFFFF" />
          <Circle cx={64.5} cy={55} r={1.4} fill="#FFFFFF" />
        </G>
      )}
    </Svg>
  );
}
