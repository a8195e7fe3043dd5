import { memo } from 'react';
import { View } from 'react-native';

import { TickRow } from '@/components/starter/TickRow';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuHeading, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import type { Suggestion } from '@/domain/workshop/suggestions';

interface Props {
  suggestion: Suggestion;
  /** The vulnerability's id, null for none, and undefined while the row is not ticked. */
  tick: string | null | undefined;
  onTick: (key: string, tick: string | null | undefined) => void;
}

export const SuggestionRow = memo(function SuggestionRow({ suggestion, tick, onTick }: Props) {
  const { key, threat, vulnerabilities, likeliestId, risk } = suggestion;
  const { t } = useWording();
  const isTicked = tick !== undefined;
  const chosenId = isTicked ? tick : likeliestId;
  const choices = [
    ...vulnerabilities.map(({ id, values }) => ({ id, label: values.title })),
    { id: null, label: t('workshop.threats.noVulnerability') },
  ];
  const menuLabel = t('workshop.threats.change', { name: threat.values.title });

  return (
    <View className="-mx-2 flex-row items-center">
      <TickRow
        title={threat.values.title}
        caption={[
          risk
            ? t('workshop.threats.covered', { ref: risk.ref })
            : choices.find(({ id }) => id === chosenId)?.label,
        ]}
        checked={isTicked || risk !== undefined}
        disabled={risk !== undefined}
        onPress={() => onTick(key, isTicked ? undefined : chosenId)}
      />
      {!risk && vulnerabilities.length > 0 && (
        <Menu
          label={menuLabel}
          trigger={(open) => <IconButton icon="chevron-down" label={menuLabel} onPress={open} />}
        >
          <MenuHeading label={t('vulnerabilities.one')} />
          {choices.map(({ id, label }) => (
            <MenuItem
              key={id}
              role="radio"
              label={label}
              checked={id === chosenId}
              onPress={() => onTick(key, id)}
            />
          ))}
        </Menu>
      )}
    </View>
  );
});
