import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppShortcuts } from '@/components/palette/AppShortcuts';
import { DrawerContent } from '@/components/shell/DrawerContent';
import { ScreenFrame } from '@/components/shell/ScreenFrame';
import { ConflictWatch } from '@/components/sync/ConflictSheet';
import { DialogHost } from '@/components/ui/DialogHost';
import { FrameContext } from '@/components/workbench/register';
import { isRouteName, type ParamList, routes } from '@/constants/routes';
import { useColors, useTextScale, useWidth, useWording } from '@/context/appearance';
import { NavigatorContext } from '@/context/navigator';
import { keysOf, mapValues } from '@/domain/collections';

import { withDetailHistory } from './detailHistory';
import { frame } from './frame';
import { screens } from './screens';

const Drawer = createDrawerNavigator<ParamList>();

const linking: LinkingOptions<ParamList> = {
  prefixes: ['bergfried://'],
  config: { screens: mapValues(routes, ({ path }) => path) },
};

const routeNamed = (name = '') => (isRouteName(name) ? name : 'dashboard');

export function Navigator() {
  const { t } = useWording();
  const colors = useColors();
  const isDesk = useWidth() === 'desk';
  const drawerWidth = Math.min((isDesk ? 264 : 288) * useTextScale(), useWindowDimensions().width - 32);
  const navigator = useNavigationContainerRef<ParamList>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: colors.accent,
        background: colors.canvas,
        card: colors.drawer,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [colors],
  );

  return (
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigator}
        linking={linking}
        theme={theme}
        documentTitle={{
          formatter: (_options, route) =>
            `${t(`routes.${routeNamed(route?.name)}`)} · ${t('common.appName')}`,
        }}
      >
        <NavigatorContext value={navigator}>
          <FrameContext value={frame}>
            <DialogHost>
              <AppShortcuts />
              <Drawer.Navigator
                backBehavior="fullHistory"
                UNSTABLE_router={withDetailHistory}
                drawerContent={({ state }) => (
                  <DrawerContent
                    current={routeNamed(state.routes[state.index]?.name)}
                    isShown={isDesk || getDrawerStatusFromState(state) === 'open'}
                  />
                )}
                screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
                screenOptions={{
                  headerShown: false,
                  drawerType: isDesk ? 'permanent' : 'front',
                  drawerStyle: { width: drawerWidth },
                  overlayColor: colors.scrim,
                  overlayAccessibilityLabel: t('shell.closeMenu'),
                }}
              >
                {keysOf(routes).map((name) => (
                  <Drawer.Screen key={name} name={name}>
                    {() => screens[name]}
                  </Drawer.Screen>
                ))}
              </Drawer.Navigator>
              <ConflictWatch />
            </DialogHost>
          </FrameContext>
        </NavigatorContext>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}
