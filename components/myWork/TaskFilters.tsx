import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { unique } from '@/domain/collections';
import { alphabetical, sortedBy } from '@/domain/lists/sorting';
import { overseesAll } from '@/domain/myWork/task';
import { allTasks } from '@/domain/myWork/tasks';
import { nameOf } from '@/domain/organisation/user';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import type { TaskView } from './useTasks';

interface FilterProps {
  label: string;
  /** Asked for when the menu opens. Without the one that lets everything through, which is `undefined`. */
  values: () => readonly string[];
  value: string | undefined;
  inWords: (value?: string) => string;
  onChange: (value?: string) => void;
}

function Choices({ values, value, inWords, onChange }: FilterProps) {
  return [undefined, ...values()].map((each) => (
    <MenuItem
      key={each ?? ''}
      role="radio"
      label={inWords(each)}
      checked={each === value}
      onPress={() => onChange(each)}
    />
  ));
}

function Filter(props: FilterProps) {
  const { label, value, inWords } = props;
  return (
    <Menu
      label={label}
      trigger={(open) => (
        <Chip
          label={inWords(value)}
          selected={value !== undefined}
          trailingIcon="chevron-down"
          onPress={open}
        />
      )}
    >
      <Choices {...props} />
    </Menu>
  );
}

function PersonFilter({ view }: { view: TaskView }) {
  const { t } = useWording();
  const isms = useIsms();
  const actor = useActor();
  function people() {
    const busy = isms.records.getMany('users', unique(allTasks(isms).map(({ personId }) => personId)));
    const byName = sortedBy(busy, ({ displayName }) => alphabetical(displayName));
    return unique([actor, ...byName].map(({ id }) => id));
  }
  return (
    <Filter
      label={t('myWork.person')}
      values={people}
      value={view.personId}
      inWords={(id) => (id === actor.id ? t('myWork.me') : nameOf(id, isms.records) || t('myWork.everyone'))}
      onChange={(person) => view.filter({ person })}
    />
  );
}

export function TaskFilters({ view }: { view: TaskView }) {
  const { t, date, option } = useWording();
  const actor = useActor();
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {overseesAll(actor) && <PersonFilter view={view} />}
      <Filter
        label={t('fields.kind')}
        values={() => unique(view.ofAnyType.map(({ type }) => type))}
        value={view.type}
        inWords={(type) => (type ? option('myWork.types', type) || type : t('myWork.allTypes'))}
        onChange={(type) => view.filter({ type })}
      />
      {view.day && (
        <Chip
          label={date(view.day)}
          selected
          trailingIcon="close"
          onPress={() => view.filter({ day: undefined })}
        />
      )}
    </View>
  );
}
