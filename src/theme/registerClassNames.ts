import { Image } from 'expo-image';
import { cssInterop } from 'nativewind';

// On phones NativeWind applies `className` only to React Native's own and to registered components.
cssInterop(Image, { className: 'style' });
