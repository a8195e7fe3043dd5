import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { toggled } from '@/domain/collections';
import { isShown } from '@/domain/frameworks/chosen';
import { facetChoices, filterInWords } from '@/domain/lists/inWords';
import { type Filters, joinValues, type Selection, splitValues } from '@/domain/lists/list';
import { useIsms } from '@/hooks/useIsms';

interface Props {
  selection: Selection;
  onChange: (filters: Filters) => void;
}

function FacetItems({ selection, name, onChange }: Props & { name: string }) {
  const wording = useWording();
  const isms = useIsms();
  const chosen = splitValues(selection.filters[name]);
  return (
    <>
      {facetChoices(selection, name, isms, wording).map(({ value, label, count }) => (
        <MenuItem
          key={value}
          role="checkbox"
          label={label}
          detail={wording.number(count)}
          checked={chosen.includes(value)}
          onPress={() => onChange({ [name]: joinValues(toggled(chosen, value)) })}
        />
      ))}
      {chosen.length > 0 && (
        <MenuItem
          icon="close"
          label={wording.t('list.clearFilter')}
          onPress={() => onChange({ [name]: undefined })}
        />
      )}
    </>
  );
}

/** The list's filters, after its children: the search field and its buttons. */
export function FilterBar({ selection, onChange, children }: Props & { children: ReactNode }) {
  const wording = useWording();
  const { records } = useIsms();
  const [showsAll, setShowsAll] = useState(false);
  const facets = Object.entries(selection.list.facets);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="grow basis-72 flex-row items-center">
        {children}
        {facets.some(([, facet]) => facet.rare) && (
          <IconButton
            icon="options-outline"
            expanded={showsAll}
            label={wording.t('list.moreFilters')}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      <View className="shrink flex-row flex-wrap gap-x-1.5">
        {facets.map(([name, facet]) => {
          const filter = filterInWords(facet, selection.filters[name], wording, records);
          if (!filter && ((facet.rare && !showsAll) || !isShown(facet, records))) return null;
          const label = wording.t(facet.label);
          return (
            <Menu
              key={name}
              label={label}
              trigger={(open) => (
                <Chip
                  label={filter || label}
                  selected={filter !== ''}
                  trailingIcon="chevron-down"
                  onPress={open}
                />
              )}
            >
              <FacetItems selection={selection} name={name} onChange={onChange} />
            </Menu>
          );
        })}
      </View>
    </View>
  );
}
