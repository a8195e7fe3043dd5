import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { languages } from '@/locales';

/** The frame of everything that comes before a workspace is open. */
export function Welcome({ children }: { children: ReactNode }) {
  const { t, language: current } = useWording();
  const { preferences } = useStores();
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-6 p-5"
    >
      <View className="max-w-[27.5rem] items-center gap-2">
        <Mark size={64} />
        <Text role="heading" aria-level={1} variant="title" className="mt-2">
          {t('common.appName')}
        </Text>
        <Text color="muted" className="text-center">
          {t('launch.tagline')}
        </Text>
      </View>
      <View className="w-full max-w-[28.75rem] gap-4 rounded-[32px] border border-line bg-surface p-6">
        {children}
      </View>
      <View role="radiogroup" aria-label={t('common.language')} className="flex-row gap-2">
        {languages.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={t(`common.languages.${language}`)}
            selected={language === current}
            onPress={() => preferences.setState({ language })}
          />
        ))}
      </View>
    </ScrollView>
  );
}
