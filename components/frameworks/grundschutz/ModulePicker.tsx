import { useState } from 'react';
import { View } from 'react-native';

import { TickRow } from '@/components/starter/TickRow';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { useWording } from '@/context/appearance';
import {
  findModules,
  isGone,
  type Module,
  type ModuleName,
  modulesNamed,
  namesOf,
} from '@/domain/frameworks/grundschutz/modules';
import { useIsms } from '@/hooks/useIsms';

import { CatalogueImportButton } from '../Offers';

interface Props {
  subtitle?: string;
  names: readonly ModuleName[];
  /** Closing the sheet in any way keeps the ticks. */
  onDone: (names: readonly ModuleName[]) => void;
}

export const moduleKey = ({ catalogue, section }: ModuleName) => `${catalogue}\n${section}`;

export function useModuleCaption() {
  const { t } = useWording();
  return (module: Module) => [
    isGone(module)
      ? t('frameworks.grundschutz.modules.gone')
      : t('frameworks.grundschutz.modules.size', { count: module.requirements.length }),
    module.catalogue,
  ];
}

export function ModulePicker({ subtitle, names, onDone }: Props) {
  const { t } = useWording();
  const { records } = useIsms();
  const captionOf = useModuleCaption();
  const [query, setQuery] = useState('');
  const [ticked, setTicked] = useState(names);
  const chosen = modulesNamed(ticked, records);
  const shown = [...chosen.filter(isGone), ...findModules(query, records)];
  const hasAll = (some: Module[]) => some.every((module) => chosen.includes(module));
  const toggle = (some: Module[]) =>
    setTicked(
      namesOf(hasAll(some) ? chosen.filter((module) => !some.includes(module)) : [...chosen, ...some]),
    );
  const close = () => onDone(ticked);

  return (
    <Sheet
      fill
      title={t('frameworks.grundschutz.modules.assign')}
      subtitle={[subtitle, t('picker.selected', { count: chosen.length })].filter(Boolean).join(' · ')}
      onClose={close}
      footer={<Button variant="primary" label={t('common.done')} onPress={close} />}
    >
      <View className="gap-1 px-6">
        <SearchField
          label={t('frameworks.grundschutz.modules.search')}
          autoFocus
          value={query}
          onChange={setQuery}
        />
        {shown.length > 1 && (
          <Checkbox
            label={t('frameworks.grundschutz.modules.all')}
            value={hasAll(shown)}
            onChange={() => toggle(shown)}
          />
        )}
      </View>
      {shown.length > 0 && (
        <VirtualList
          items={shown}
          keyOf={moduleKey}
          rowHeight={56}
          renderItem={(module) => (
            <View className="px-5">
              <TickRow
                title={module.section}
                caption={captionOf(module)}
                checked={hasAll([module])}
                onPress={() => toggle([module])}
              />
            </View>
          )}
        />
      )}
      {shown.length === 0 &&
        (query ? (
          <EmptyState icon="search-outline" tone="neutral" title={t('list.noMatch')} />
        ) : (
          <EmptyState
            icon="cube-outline"
            title={t('frameworks.grundschutz.modules.noCatalogue')}
            text={t('frameworks.grundschutz.modules.noCatalogueHint')}
          >
            <CatalogueImportButton />
          </EmptyState>
        ))}
    </Sheet>
  );
}
