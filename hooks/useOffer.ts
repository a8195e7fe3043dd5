import { useStore } from 'zustand';

import type { RouteName } from '@/constants/routes';
import { useWorkspace } from '@/context/workspace';
import type { Offer } from '@/domain/frameworks/framework';
import { isOffered } from '@/domain/frameworks/frameworks';

export const useOffer = (offer: Offer): boolean =>
  useStore(useWorkspace().isms, ({ records }) => isOffered(offer, records));

/** Leaves out the screens of frameworks that are not chosen. */
export function useRouteFilter() {
  const hasChecks = useOffer('requirementChecks');
  return (name: RouteName) => name !== 'requirementChecks' || hasChecks;
}
