import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useWording } from '@/context/appearance';
import { type StarterOffers, starterOffers } from '@/domain/starter/offers';
import { loadStarterContent, type StarterContent } from '@/domain/starter/starter';
import type { Edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

/** The starter content once it has loaded, and a way to write from it. */
export function useStarter() {
  const wording = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const { showBoundary } = useErrorBoundary();
  const [content, setContent] = useState<StarterContent>();
  useEffect(() => void loadStarterContent().then(setContent, showBoundary), [showBoundary]);

  return useMemo(
    () =>
      content && {
        offers: starterOffers(content, wording, { records, actor }),
        /** Looks again at what exists when the write has its turn, so quick taps create nothing twice. */
        write: (edits: (offers: StarterOffers, newId: () => string) => Edit[], done?: string) =>
          write((context) => edits(starterOffers(content, wording, context), context.newId), done),
      },
    [content, wording, records, actor, write],
  );
}

export type Starter = NonNullable<ReturnType<typeof useStarter>>;
