import type { NavigationContainerRef } from '@react-navigation/native';

import type { ParamList } from '@/constants/routes';

import { requiredContext } from './requiredContext';

/** Unlike `useNavigation`, this is the same object everywhere, in the drawer and in dialogs too. */
export const [NavigatorContext, useNavigator] =
  requiredContext<NavigationContainerRef<ParamList>>('navigator');
