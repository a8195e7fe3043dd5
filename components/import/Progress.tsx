import { View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';

/** A store, so that a report draws the bar again and not the sheet around it. */
export const createProgress = () => createStore(() => 0);

export function Progress({ label, progress }: { label: string; progress: StoreApi<number> }) {
  const share = useStore(progress);
  return (
    <View className="h-4 justify-center px-6">
      {share > 0 && <ProgressBar label={label} share={share} />}
    </View>
  );
}
