import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { CursorList } from '@/components/ui/CursorList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RecordSummary } from '@/components/workbench/RecordLine';
import { isRouteName, routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { findByLabel, findEverywhere, readAhead } from '@/domain/lists/everywhere';
import { kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { Entry } from '@/domain/records/types';
import { useInBackground } from '@/hooks/useInSlices';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { type Command, useCommands } from './useCommands';

type Match = Command | Entry;

const kindsWithScreen = kinds.filter(isRouteName);
const readRecords = (records: Records) => readAhead(kindsWithScreen, records);
const keyOf = (match: Match) => ('run' in match ? match.group + match.label : match.record.id);

function MatchRow({ match }: { match: Match }) {
  const { t } = useWording();
  if ('run' in match) {
    return (
      <>
        <Icon name={match.icon} color="accent" />
        <Text className="flex-1">{match.label}</Text>
        <Text variant="caption">{t(`palette.${match.group}`)}</Text>
      </>
    );
  }
  return (
    <>
      {isRouteName(match.kind) && <Icon name={routes[match.kind].icon} />}
      <RecordSummary entry={match} note={t(`${match.kind}.one`)} />
    </>
  );
}

/** Finds any record and runs commands. With `only`, it offers that group of commands and nothing else. */
export function Palette({ only, onClose }: { only?: Command['group']; onClose: () => void }) {
  const { t, label } = useWording();
  const { records } = useIsms();
  const open = useOpen();
  const [{ query, cursor }, setState] = useState({ query: '', cursor: 0 });

  // Reads the records in the moment between opening and the first key.
  useInBackground(readRecords, only ? undefined : records);

  const commands = useCommands().filter(({ group }) => !only || group === only);
  const found = useMemo(
    () => (only ? [] : findEverywhere(query, kindsWithScreen, records)),
    [only, query, records],
  );
  const matches = [...findByLabel(query, commands), ...found];
  const marked = matches[cursor];

  function choose(match: Match) {
    onClose();
    if ('run' in match) match.run();
    else open.record(match);
  }

  return (
    <Sheet title={t(`palette.${only ?? 'title'}`)} fill="low" light onClose={onClose}>
      <View className="px-6 pb-3">
        <SearchField
          label={t(only ? 'common.search' : 'palette.prompt')}
          autoFocus
          value={query}
          onChange={(typed) => setState({ query: typed, cursor: 0 })}
          onSubmitEditing={() => marked && choose(marked)}
        />
      </View>
      {matches.length > 0 ? (
        <CursorList
          few
          rowHeight={matches.length > found.length ? 50 : undefined}
          items={matches}
          keyOf={keyOf}
          nameOf={(match) => ('run' in match ? match.label : label(match.kind, match.record, records))}
          query={query}
          rowOf={(match) => ({ onPress: () => choose(match), children: <MatchRow match={match} /> })}
          cursor={cursor}
          onMove={(index) => setState({ query, cursor: index })}
        />
      ) : (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('list.noMatch')}
          text={t('palette.noMatchHint')}
        />
      )}
    </Sheet>
  );
}
