import type { ComponentType } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { AnyField } from '@/components/workbench/form/Field';
import { useWording } from '@/context/appearance';
import { chosenFrameworkIds, fieldsAddedBy, orDefault } from '@/domain/frameworks/chosen';
import type { FrameworkId } from '@/domain/frameworks/fields';
import type { NamedField } from '@/domain/records/descriptions';
import { useIsms } from '@/hooks/useIsms';

import { CatalogueField } from './CatalogueField';
import { ModulesField } from './grundschutz/ModulesField';
import { LossBand } from './LossBand';
import { Offers } from './Offers';

/** For fields that need more than the input for their type. */
const ownInputs: Record<string, ComponentType> = { modules: ModulesField, tkgCatalogue: CatalogueField };
const notes: Record<string, ComponentType> = { 'iso31000/risks': LossBand };

const isWide = ({ type }: NamedField) => ['text', 'rows', 'choices'].includes(type);

function Section({ id }: { id: FrameworkId }) {
  const { t } = useWording();
  const { kind } = useEditor();
  const fields = fieldsAddedBy(id, kind);
  const Note = notes[`${id}/${kind}`];
  const isChosenHere = kind === 'scope';
  if (fields.length === 0 && !isChosenHere) return null;

  return (
    <Card title={t(`scope.frameworks.${id}`)}>
      {isChosenHere && (
        <Text variant="caption" className="-mt-2">
          {t(`frameworks.${id}.brings`)}
        </Text>
      )}
      {fields.length > 0 && (
        <View className="flex-row flex-wrap items-end gap-4">
          {fields.map((field) => {
            const Input = ownInputs[field.name];
            return (
              <View key={field.name} className={isWide(field) ? 'w-full' : 'shrink grow basis-64'}>
                {Input ? <Input /> : <AnyField name={field.name} />}
              </View>
            );
          })}
        </View>
      )}
      {Note && <Note />}
      {isChosenHere && <Offers id={id} />}
    </Card>
  );
}

/** A card for each chosen framework that adds to the form. On the scope's own form, a tick counts before it is saved. */
export function FrameworkSections() {
  const { records } = useIsms();
  const ticked = useWatch({ control: useEditor().control, name: 'frameworks' }) as FrameworkId[] | undefined;
  return (ticked ? orDefault(ticked) : chosenFrameworkIds(records)).map((id) => <Section key={id} id={id} />);
}
