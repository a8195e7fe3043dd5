import type { ComponentType } from 'react';
import { View } from 'react-native';

import { PageHeader, Scroll } from '@/components/ui/Page';
import { SiblingTabs } from '@/components/workbench/list/SiblingTabs';
import { useWording } from '@/context/appearance';
import { organisationName } from '@/domain/organisation/organisation';
import { useIsms } from '@/hooks/useIsms';

export const settingsSiblings = ['settings', 'users', 'criteria'] as const;

export function SettingsHeader({ current }: { current: (typeof settingsSiblings)[number] }) {
  const { t } = useWording();
  const { records } = useIsms();
  return (
    <View className="gap-2 px-4 pt-4">
      <PageHeader title={t('routes.settings')} subtitle={organisationName(records)} />
      <SiblingTabs siblings={settingsSiblings} current={current} />
    </View>
  );
}

export function SettingsScreen({ sections }: { sections: readonly ComponentType[] }) {
  return (
    <View className="flex-1 bg-canvas">
      <SettingsHeader current="settings" />
      <Scroll className="w-full max-w-4xl !px-4">
        {sections.map((Section, index) => (
          <Section key={index} />
        ))}
      </Scroll>
    </View>
  );
}
