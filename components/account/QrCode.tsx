import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { palettes } from '@/constants/colors';

/** Dark on light in either theme, since not every camera app reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-2xl border border-line"
    >
      <Svg width={size * 4} height={size * 4} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palettes.light.surface} />
        <Path d={squares.join('')} fill={palettes.light.ink} />
      </Svg>
    </View>
  );
}
