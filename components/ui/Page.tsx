import { DrawerActions } from '@react-navigation/native';
import { clsx } from 'clsx';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { useWidth, useWording, type Width } from '@/context/appearance';
import { useNavigator } from '@/context/navigator';
import { startFocusAt } from '@/lib/keyboard/focus';

import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** What stands below the title of every screen. */
export const BannerContext = createContext<ReactNode>(null);

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  inListPane?: boolean;
}

function fitsLarge(title: string, width: Width, inListPane?: boolean): boolean {
  if (width === 'phone') return title.length <= 20;
  return !inListPane || (width === 'desk' && title.length <= 15);
}

/** A screen's title, with the button for the drawer where that slides over. */
export function PageHeader({ title, subtitle, actions, inListPane }: HeaderProps) {
  const { t } = useWording();
  const navigator = useNavigator();
  const width = useWidth();
  const banner = useContext(BannerContext);
  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-1.5">
        {width !== 'desk' && (
          <View className="-ml-2">
            <IconButton
              icon="menu"
              color="ink"
              label={t('shell.openMenu')}
              onPress={() => navigator.dispatch(DrawerActions.openDrawer())}
            />
          </View>
        )}
        <View ref={startFocusAt} accessible className="flex-1">
          <Text
            role="heading"
            aria-level={1}
            variant={fitsLarge(title, width, inListPane) ? 'title' : 'heading'}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text aria-live="polite" variant="caption">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {banner}
    </View>
  );
}

export const useGutter = () => (useWidth() === 'phone' ? 'px-4' : 'px-6');

/** Scrolling content with the page's margins. */
export function Scroll({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <FormScroll
      className="flex-1"
      contentContainerClassName={clsx('grow gap-4 py-4', useGutter(), className)}
    >
      {children}
    </FormScroll>
  );
}

/** A screen that is not a register. */
export function Page({ children, ...header }: HeaderProps & { children: ReactNode }) {
  return (
    <View className="flex-1 bg-canvas">
      <View className={clsx('pb-2 pt-4', useGutter())}>
        <PageHeader {...header} />
      </View>
      <Scroll className="!pt-2">{children}</Scroll>
    </View>
  );
}
