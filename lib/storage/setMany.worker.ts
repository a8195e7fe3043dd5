import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { serve } from '@/lib/worker';

export const setMany = (name: string, ...entries: [key: string, value: string][]): Promise<void> =>
  createAsyncStorage(name).setMany(Object.fromEntries(entries));

serve(setMany);
