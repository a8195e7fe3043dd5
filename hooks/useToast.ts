import { useMemo } from 'react';

import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { errorInWords } from '@/domain/wording/errors';

export function useToast() {
  const { show } = useStores().toast.getState();
  const wording = useWording();
  return useMemo(
    () => ({
      show,
      showError: (title: string, error: unknown) =>
        show({ tone: 'danger', title, detail: errorInWords(error, wording) }),
    }),
    [show, wording],
  );
}
