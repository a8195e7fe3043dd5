import { useState } from 'react';
import { View } from 'react-native';

import { StarterButton } from '@/components/starter/StarterActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { VirtualList } from '@/components/ui/VirtualList';
import { idOf } from '@/components/workbench/list/RecordList';
import { useWording } from '@/context/appearance';
import { type AssetTemplate, templateValues } from '@/domain/assets/assetTemplate';
import { assetTemplateList } from '@/domain/assets/list';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { useIsms } from '@/hooks/useIsms';
import { useOpenCopy } from '@/hooks/useOpenCopy';

import { TemplateRow, templateRowHeight } from './TemplateRow';

export function TemplateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const openCopy = useOpenCopy();
  const [query, setQuery] = useState('');
  const found = select(selection(assetTemplateList, { q: query }), useIsms());

  function apply(template: AssetTemplate) {
    onClose();
    openCopy('assets', templateValues(template));
  }
  const renderItem = (template: AssetTemplate) => (
    <Tap onPress={() => apply(template)} className="mx-3 rounded-2xl web:hover:bg-drawer">
      <TemplateRow record={template} />
    </Tap>
  );

  return (
    <Sheet
      title={t('assetTemplates.apply')}
      fill
      light
      onClose={onClose}
      footer={<StarterButton kind="assetTemplates" />}
    >
      <View className="px-6 pb-2">
        <SearchField
          label={t('assetTemplates.search')}
          autoFocus
          value={query}
          onChange={setQuery}
          onSubmitEditing={() => found[0] && apply(found[0])}
        />
      </View>
      {found.length > 0 && (
        <VirtualList
          items={found}
          keyOf={idOf}
          renderItem={renderItem}
          rowHeight={templateRowHeight}
          endSpace={16}
        />
      )}
      {found.length === 0 &&
        (query ? (
          <EmptyState icon="search-outline" tone="neutral" title={t('list.noMatch')} />
        ) : (
          <EmptyState
            icon="copy-outline"
            title={t('assetTemplates.empty')}
            text={t('assetTemplates.howTo')}
          />
        ))}
    </Sheet>
  );
}
