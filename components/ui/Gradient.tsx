import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradient } from '@/constants/colors';

/** Fills its parent, which clips it. */
export function Gradient() {
  return <LinearGradient colors={gradient} start={[0, 0.4]} end={[1, 0.6]} style={StyleSheet.absoluteFill} />;
}
