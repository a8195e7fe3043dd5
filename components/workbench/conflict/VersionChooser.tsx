import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { nameOf } from '@/domain/organisation/user';
import type { AnyValues } from '@/domain/records/types';
import { type Choices, chosenValues, differencesOf, type Versions } from '@/domain/sync/merge';
import { useIsms } from '@/hooks/useIsms';

import { PersonAvatar } from '../PersonAvatar';
import { FieldChoice } from './FieldChoice';

interface Props {
  versions: Versions;
  note?: string;
  onChoose: (values: AnyValues) => unknown;
  onClose: () => void;
}

const wholeSides = ['mine', 'theirs'] as const;

/** My version of a record of any kind beside the server's, to choose from field by field. */
export function VersionChooser({ versions, note, onChoose, onClose }: Props) {
  const { kind, theirs } = versions;
  const { t, label, instant } = useWording();
  const { records } = useIsms();
  const [choices, setChoices] = useState<Choices>({});
  const differences = differencesOf(versions);
  const author = {
    name: nameOf(theirs.updatedBy, records) || t('conflicts.somebody'),
    at: instant(theirs.updatedAt),
  };

  return (
    <Sheet
      title={t('conflicts.title')}
      subtitle={present([label(kind, theirs, records), note]).join(' · ')}
      size="large"
      onClose={onClose}
      footer={
        <>
          <Button label={t('conflicts.later')} onPress={onClose} />
          <Button
            variant="primary"
            label={t('conflicts.keep')}
            onPress={() => onChoose(chosenValues(differences, choices))}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <PersonAvatar id={theirs.updatedBy} besideName />
        <Text color="muted" className="flex-1">
          {t(theirs.deleted ? 'conflicts.deletedBy' : 'conflicts.changedBy', author)}
        </Text>
      </View>
      {differences.map((difference) => (
        <FieldChoice
          key={difference.name}
          kind={kind}
          difference={difference}
          chosen={choices[difference.name] ?? difference.preselected}
          onChoose={(side) => setChoices({ ...choices, [difference.name]: side })}
        />
      ))}
      {differences.length > 1 && (
        <View className="-my-2 flex-row">
          {wholeSides.map((side) => (
            <Button
              key={side}
              variant="link"
              label={t(`conflicts.all.${side}`)}
              onPress={() => setChoices(Object.fromEntries(differences.map(({ name }) => [name, side])))}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
