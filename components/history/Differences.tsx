import { diffWordsWithSpace } from 'diff/lib/diff/word.js';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTextScale, useWording } from '@/context/appearance';
import { type Comparison, type Difference, differencesOf } from '@/domain/history/differences';
import { useIsms } from '@/hooks/useIsms';

/** Beyond this many changed words, marking them helps nobody and takes long. */
const maxEditLength = 200;

const sides = {
  before: { own: 'removed', other: 'added', color: 'danger', tint: 'bg-danger-tint' },
  after: { own: 'added', other: 'removed', color: 'success', tint: 'bg-success-tint' },
} as const;

function DifferenceLines({ label, before, after, isList }: Difference) {
  const { t } = useWording();
  const textScale = useTextScale();
  const words = useMemo(
    () =>
      (isList ? undefined : diffWordsWithSpace(before, after, { maxEditLength })) ?? [
        { value: before, removed: true, added: false },
        { value: after, removed: false, added: true },
      ],
    [before, after, isList],
  );

  function line(side: keyof typeof sides, text: string) {
    const { own, other, color, tint } = sides[side];
    if (isList && !text) return null;
    return (
      <View className="flex-row gap-2">
        <Text variant="caption" className="pt-0.5" style={{ minWidth: 60 * textScale }}>
          {t(`history.sides.${isList ? own : side}`)}
        </Text>
        <Text selectable color={text ? 'ink' : 'faint'} className="flex-1">
          {text === '' && t('history.empty')}
          {words
            .filter((word) => !word[other])
            .map(({ value, [own]: isMarked }, index) =>
              isMarked ? (
                <Text key={index} color={color} className={tint}>
                  {value}
                </Text>
              ) : (
                value
              ),
            )}
        </Text>
      </View>
    );
  }

  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <Text variant="label">{label}</Text>
      {line('before', before)}
      {line('after', after)}
      {isList && !before && !after && <Text variant="caption">{t('history.reordered')}</Text>}
    </View>
  );
}

/** Each field that differs, old above new, with the changed words marked. */
export function Differences({ comparison, ifNone }: { comparison: Comparison; ifNone?: string }) {
  const differences = differencesOf(comparison, useWording(), useIsms().records);
  if (differences.length === 0) return ifNone ? <Text variant="caption">{ifNone}</Text> : null;
  return (
    <View className="gap-3">
      {differences.map((difference, index) => (
        <DifferenceLines key={index} {...difference} />
      ))}
    </View>
  );
}
