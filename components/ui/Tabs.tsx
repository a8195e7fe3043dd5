import { useState } from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';

import type { Option } from './Segments';
import { Tap } from './Tap';
import { Text } from './Text';
import { Underline } from './Underline';

interface Props<Value> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const active = layouts[value];
  const isTight = useWindowDimensions().width < 360;
  return (
    <View className="border-b border-line">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {/* A browser reports a change of size but not of place, so new labels measure every tab anew. */}
        <View
          key={tabs.map((tab) => tab.label).join()}
          role="tablist"
          className={isTight ? 'flex-row gap-1' : 'flex-row gap-3'}
        >
          {tabs.map((tab) => (
            <Tap
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((known) => ({ ...known, [tab.value]: layout }))
              }
              className="min-h-11 min-w-11 items-center justify-center rounded-lg px-1"
            >
              <Text variant="label" color={tab.value === value ? 'accent' : 'muted'} className="!text-14">
                {tab.label}
              </Text>
            </Tap>
          ))}
        </View>
        {active && <Underline {...active} />}
      </ScrollView>
    </View>
  );
}
