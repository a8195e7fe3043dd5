import { useMemo, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { NoMatch } from '@/components/workbench/list/Prompts';
import { useWidth, useWording } from '@/context/appearance';
import type { Asset } from '@/domain/assets/asset';
import {
  findRequirements,
  isAnswered,
  requirementsOf,
  type Standing,
} from '@/domain/frameworks/grundschutz/requirements';
import { mayAddTo, mayEdit } from '@/domain/permissions/grants';
import { entryOf } from '@/domain/records/types';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useShortcut } from '@/hooks/useShortcut';
import { useWrite } from '@/hooks/useWrite';

import { AnswerRestMenu, StandingFilter } from './ChecklistMenus';
import { ModulePicker } from './ModulePicker';
import { RequirementList } from './RequirementList';

export function Checklist({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const isPhone = useWidth() === 'phone';
  const searchField = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState<Standing[]>([]);
  const [assigning, setAssigning] = useState(false);
  useShortcut('search', () => searchField.current?.focus());

  const all = useMemo(() => requirementsOf(asset, records), [asset, records]);
  const found = useMemo(() => findRequirements(all, query, records), [all, query, records]);
  const shown = wanted.length > 0 ? found.filter(({ standing }) => wanted.includes(standing)) : found;
  const entry = entryOf('assets', asset);
  const readOnly = !mayAddTo(actor, 'requirementChecks', entry);
  const assign = {
    icon: 'cube-outline',
    label: t('frameworks.grundschutz.modules.assign'),
    disabled: !mayEdit(actor, entry, records),
    onPress: () => setAssigning(true),
  } as const;

  function showAll() {
    setQuery('');
    setWanted([]);
  }

  return (
    <View role="region" aria-label={t('frameworks.grundschutz.requirements')} className="flex-1">
      <View className="gap-2 border-b border-line px-4 pb-2 pt-4">
        <View className="min-h-[52px] flex-row items-center gap-1">
          {isPhone && <BackButton onPress={onClose} />}
          <View className="flex-1">
            <Text role="heading" variant="heading" numberOfLines={2}>
              {asset.name}
            </Text>
            <Text variant="caption">
              {t('requirementChecks.progress', {
                answered: all.filter(isAnswered).length,
                total: all.length,
              })}
            </Text>
          </View>
          {isPhone ? (
            <IconButton {...assign} />
          ) : (
            <Button {...assign} name={assign.label} label={t('frameworks.grundschutz.fields.modules')} />
          )}
          <AnswerRestMenu requirements={shown} disabled={readOnly} />
        </View>
        {all.length > 0 && (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <SearchField
                ref={searchField}
                label={t('common.search')}
                shortcut="search"
                value={query}
                onChange={setQuery}
                onSubmitEditing={() => searchField.current?.blur()}
              />
            </View>
            <StandingFilter requirements={found} wanted={wanted} onChange={setWanted} />
          </View>
        )}
      </View>
      {shown.length > 0 && <RequirementList requirements={shown} readOnly={readOnly} />}
      {shown.length === 0 && all.length > 0 && <NoMatch onClear={showAll} />}
      {all.length === 0 && (
        <EmptyState
          icon={assign.icon}
          title={t('frameworks.grundschutz.modules.none')}
          text={t('frameworks.grundschutz.modules.noneHint')}
        >
          <Button variant="primary" {...assign} />
        </EmptyState>
      )}
      {assigning && (
        <ModulePicker
          subtitle={asset.name}
          names={asset.modules}
          onDone={(modules) => {
            setAssigning(false);
            void write([edit('assets', asset.id, { modules })]);
          }}
        />
      )}
    </View>
  );
}
