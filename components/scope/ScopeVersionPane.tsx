import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Differences } from '@/components/history/Differences';
import { RecordValues } from '@/components/history/RecordValues';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { Scroll, useGutter } from '@/components/ui/Page';
import { Select } from '@/components/ui/Select';
import { Tabs } from '@/components/ui/Tabs';
import { Text } from '@/components/ui/Text';
import { useWidth, useWording } from '@/context/appearance';
import { fieldsOf } from '@/domain/records/descriptions';
import { type ScopeVersion, scopeVersionsOf } from '@/domain/scope/scope';
import { useIsms } from '@/hooks/useIsms';
import { useShortcut } from '@/hooks/useShortcut';

import { useVersionWords } from './useVersionWords';

/** Whichever of the two is older stands as "before". */
function Comparison({ version, others }: { version: ScopeVersion; others: readonly ScopeVersion[] }) {
  const { t } = useWording();
  const inWords = useVersionWords();
  const [chosenId, setChosenId] = useState<string>();
  const isOlder = (other: ScopeVersion) => (other.version ?? 0) < (version.version ?? 0);
  const other = others.find(({ id }) => id === chosenId) ?? others.find(isOlder) ?? others.at(-1) ?? version;
  const [before, after] = isOlder(other) ? [other, version] : [version, other];
  return (
    <>
      <Select
        label={t('scope.compareWith')}
        options={others.map((each) => ({
          value: each.id,
          label: `${inWords(each).title} · ${inWords(each).saved}`,
        }))}
        value={other.id}
        onChange={setChosenId}
      />
      <Card title={t('scope.fromTo', { from: before.version ?? '', to: after.version ?? '' })}>
        <Differences
          comparison={{ kind: 'scope', fields: fieldsOf('scope'), before, after }}
          ifNone={t('scope.noDifference')}
        />
      </Card>
    </>
  );
}

export function ScopeVersionPane({ version, onClose }: { version: ScopeVersion; onClose: () => void }) {
  const { t } = useWording();
  const width = useWidth();
  const [tab, setTab] = useState<'read' | 'compare'>('read');
  const { title, saved, by } = useVersionWords()(version);
  const others = scopeVersionsOf(useIsms().records).filter(({ id }) => id !== version.id);
  useShortcut('Escape', onClose);

  return (
    <View role="region" aria-label={title} className="flex-1">
      <View className={clsx('gap-1 pt-4', useGutter())}>
        <View className="min-h-[52px] flex-row items-center gap-1">
          {width === 'phone' && <BackButton onPress={onClose} />}
          <View className="flex-1">
            <Text variant="caption">{`${saved} · ${by}`}</Text>
            <Text role="heading" variant={width === 'desk' ? 'title' : 'heading'}>
              {title}
            </Text>
          </View>
        </View>
        {others.length > 0 && (
          <Tabs
            tabs={(['read', 'compare'] as const).map((value) => ({ value, label: t(`scope.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )}
      </View>
      <Scroll key={version.id}>
        {tab === 'compare' ? (
          <Comparison version={version} others={others} />
        ) : (
          <Card>
            <RecordValues kind="scope" values={version} />
          </Card>
        )}
      </Scroll>
    </View>
  );
}
