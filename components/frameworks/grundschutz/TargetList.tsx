import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { PageHeader } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { NoMatch } from '@/components/workbench/list/Prompts';
import { idOf, RecordRow } from '@/components/workbench/list/RecordList';
import { RowText } from '@/components/workbench/list/Row';
import { useWording } from '@/context/appearance';
import type { Asset } from '@/domain/assets/asset';
import { isAnswered, requirementsOf } from '@/domain/frameworks/grundschutz/requirements';
import { findIn } from '@/domain/lists/search';
import { useIsms } from '@/hooks/useIsms';

function TargetRow({ record: asset }: { record: Asset }) {
  const { t } = useWording();
  const requirements = requirementsOf(asset, useIsms().records);
  const [answered, total] = [requirements.filter(isAnswered).length, requirements.length];
  const progress =
    total > 0 ? t('requirementChecks.progress', { answered, total }) : t('requirementChecks.noModule');
  return (
    <RowText title={asset.name} caption={[asset.ref, progress]}>
      {total > 0 && (
        <View aria-hidden className="flex-1">
          <ProgressBar
            label={progress}
            share={answered / total}
            tone={answered === total ? 'success' : 'accent'}
          />
        </View>
      )}
    </RowText>
  );
}

export function TargetList({
  selectedId,
  onSelect,
}: {
  selectedId?: string;
  onSelect: (id: string) => void;
}) {
  const { t } = useWording();
  const { records } = useIsms();
  const [query, setQuery] = useState('');
  const assets = useMemo(() => findIn('assets', query, records), [query, records]);

  return (
    <View role="region" aria-label={t('frameworks.grundschutz.targets')} className="flex-1">
      <View className="gap-2 border-b border-line px-4 pb-2 pt-4">
        <PageHeader
          inListPane
          title={t('requirementChecks.many')}
          subtitle={t('assets.count', { count: assets.length })}
        />
        <SearchField label={t('assets.search')} value={query} onChange={setQuery} />
      </View>
      {assets.length > 0 ? (
        <VirtualList
          items={assets}
          keyOf={idOf}
          rowHeight={81}
          renderItem={(asset) => (
            <RecordRow
              kind="assets"
              Row={TargetRow}
              record={asset}
              selected={asset.id === selectedId}
              onSelect={onSelect}
            />
          )}
        />
      ) : (
        <NoMatch onClear={() => setQuery('')} />
      )}
    </View>
  );
}
