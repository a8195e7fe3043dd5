import { View } from 'react-native';

import { useWording } from '@/context/appearance';

import { IconButton } from './IconButton';

/** Before a heading, with its arrow on the page's margin. */
export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useWording();
  return (
    <View className="-ml-2">
      <IconButton icon="arrow-back" color="ink" label={t('common.back')} onPress={onPress} />
    </View>
  );
}
