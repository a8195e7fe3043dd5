import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ParamList, RouteParams } from '@/constants/routes';

const noParams: RouteParams = {};

/** What the screen keeps in its address, and a way to change some of it. `undefined` removes a parameter. */
export function useParams() {
  const { params = noParams } = useRoute<RouteProp<ParamList>>();
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const setParams = useCallback((changed: RouteParams) => navigation.setParams(changed), [navigation]);
  return [params, setParams] as const;
}
