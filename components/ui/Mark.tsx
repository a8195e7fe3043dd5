import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fixedColors } from '@/constants/colors';
import { towerPath } from '@/constants/mark';

import { Gradient } from './Gradient';

export function Mark({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Gradient />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={towerPath} fill={fixedColors.white} />
        </Svg>
      </View>
    </View>
  );
}
