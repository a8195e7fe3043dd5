import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useEditor } from '@/components/workbench/form/editor';
import { formFor, useField } from '@/components/workbench/form/Field';
import { RatingInput } from '@/components/workbench/inputs/RatingInput';
import { useWording } from '@/context/appearance';
import { type Asset, assetFields, type Goal, goals } from '@/domain/assets/asset';
import { sourceOf } from '@/domain/assets/protection';
import { optionsOf } from '@/domain/lists/list';
import { useIsms } from '@/hooks/useIsms';

const { Field, useValues } = formFor('assets');
const reasons = optionsOf(assetFields.cOverrideReason);

function OverrideReason({ goal }: { goal: Goal }) {
  const { option } = useWording();
  const options = reasons.options.map((value) => ({ value, label: option(reasons.labels, value) }));
  return <Select<unknown> {...useField(`${goal}OverrideReason`)} options={options} />;
}

/** Shows the inherited step. Choosing another one overrides it. */
function InheritedNeed({ goal, source }: { goal: Goal; source: Asset }) {
  const { t } = useWording();
  const { change, readOnly } = useEditor();
  const name = `${goal}Override` as const;
  const override = useValues(name)[name];
  const label = t(`assets.fields.${goal}`);
  const inherit = () => change({ [name]: null, [`${name}Reason`]: null });

  return (
    <View className="gap-1.5">
      <RatingInput
        label={label}
        scale="need"
        steps={4}
        readOnly={readOnly}
        value={override ?? source[goal]}
        onChange={(step) => (step === source[goal] ? inherit() : change({ [name]: step }))}
      />
      <Text variant="caption" color={override === null ? 'accent' : 'warning'} className="px-1">
        {t(override === null ? 'assets.inherited' : 'assets.overridden', {
          name: source.name,
          step: source[goal],
        })}
      </Text>
      {override !== null && <OverrideReason goal={goal} />}
      {override !== null && !readOnly && (
        <Button
          variant="link"
          icon="arrow-undo-outline"
          label={t('assets.inheritAgain')}
          name={`${t('assets.inheritAgain')}: ${label}`}
          className="self-start"
          onPress={inherit}
        />
      )}
    </View>
  );
}

export function ProtectionNeeds({ primaryIds = [] }: Partial<Pick<Asset, 'primaryIds'>>) {
  const { t } = useWording();
  const { records } = useIsms();
  return (
    <Card title={t('assets.need')}>
      <Columns minWidth={190}>
        {goals.map((goal) => {
          const source = sourceOf({ primaryIds }, goal, records);
          return source ? (
            <InheritedNeed key={goal} goal={goal} source={source} />
          ) : (
            <Field key={goal} name={goal} />
          );
        })}
      </Columns>
    </Card>
  );
}
