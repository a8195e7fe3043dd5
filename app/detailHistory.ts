import type { DrawerNavigationState, NavigationAction, Router } from '@react-navigation/native';

import type { ParamList } from '@/constants/routes';

type State = DrawerNavigationState<ParamList>;

function historyAfter(before: State, after: State): State['history'] {
  const [left, entered] = [before.routes[before.index], after.routes[after.index]];
  if (!left || !entered || Boolean(left.params?.id) === Boolean(entered.params?.id)) return after.history;

  const earlier = after.history.slice(0, -1);
  if (entered.params?.id)
    return [
      ...earlier,
      ...[left, entered].map(({ key, params }) => ({ type: 'route' as const, key, params })),
    ];
  const previous = earlier.at(-1);
  return previous?.type === 'route' && previous.key === left.key ? earlier : after.history;
}

/** Makes opening a record from its list a step of its own, so that Back returns to the list. */
export const withDetailHistory = <Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    const next = router.getStateForAction(state, action, options);
    return action.type === 'SET_PARAMS' && next?.stale === false
      ? { ...next, history: historyAfter(state, next) }
      : next;
  },
});
