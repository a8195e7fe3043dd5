import { clsx } from 'clsx';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { SearchEverything } from '@/components/palette/SearchEverything';
import { Icon } from '@/components/ui/Icon';
import { Mark } from '@/components/ui/Mark';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { type RouteName, routes } from '@/constants/routes';
import { useWidth, useWording } from '@/context/appearance';
import { useRouteFilter } from '@/hooks/useOffer';
import { useOpen } from '@/hooks/useOpen';
import { rememberFocus } from '@/lib/keyboard/focus';

import { ProfileFooter } from './ProfileFooter';

const groups = [
  { phase: undefined, names: ['dashboard', 'workflow', 'myWork'] },
  {
    phase: 'plan',
    names: ['scope', 'assets', 'threats', 'risks', 'controls', 'requirementChecks', 'objectives'],
  },
  { phase: 'do', names: ['measures', 'documents', 'incidents'] },
  { phase: 'check', names: ['audits', 'reviews', 'readiness'] },
  { phase: 'act', names: ['actions'] },
] as const;

interface EntryProps {
  name: RouteName;
  active: boolean;
  takesFocus: boolean;
}

const DrawerEntry = memo(function DrawerEntry({ name, active, takesFocus }: EntryProps) {
  const { t } = useWording();
  const open = useOpen();
  const color = active ? 'accent' : 'muted';
  const link = useRef<View>(null);
  useEffect(() => {
    if (!takesFocus) return;
    const giveBack = rememberFocus();
    link.current?.focus();
    return giveBack;
  }, [takesFocus]);

  return (
    <Tap
      ref={link}
      role="link"
      aria-current={active ? 'page' : undefined}
      onPress={() => open.screen(name)}
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 rounded-2xl pl-3 pr-1',
        active ? 'bg-accent-tint' : 'web:hover:bg-field',
      )}
    >
      <Icon name={routes[name].icon} color={color} />
      <Text
        variant={active ? 'label' : 'body'}
        color={color}
        // Set tighter, the heavier type takes the same room, and a long label breaks where it did.
        className={clsx('flex-1 !text-13.5 !leading-17', active && 'tracking-[-0.25px]')}
      >
        {t(`routes.${name}`)}
      </Text>
    </Tap>
  );
});

interface Props {
  current: RouteName;
  /** A closed drawer lies beside the page, where Tab would still reach it. */
  isShown: boolean;
}

export const DrawerContent = memo(function DrawerContent({ current, isShown }: Props) {
  const { t } = useWording();
  const isAvailable = useRouteFilter();
  const route = routes[current];
  const active = 'under' in route ? route.under : current;
  const liesOver = useWidth() !== 'desk' && isShown;
  const list = useRef<ScrollView>(null);
  const activePhase = groups.find(({ names }) => names.some((name) => name === active))?.phase;
  // A low screen hides the first or the last entries, which a link or a search can open too.
  useEffect(() => {
    if (!activePhase) list.current?.scrollTo({ y: 0, animated: false });
    if (activePhase === 'check' || activePhase === 'act') list.current?.scrollToEnd({ animated: false });
  }, [activePhase]);

  const entry = (name: RouteName) => (
    <DrawerEntry key={name} name={name} active={name === active} takesFocus={liesOver && name === active} />
  );
  return (
    <View
      aria-hidden={!isShown}
      className={clsx('flex-1 bg-drawer', !isShown && 'web:invisible web:[transition:visibility_300ms]')}
    >
      <View role="banner" className="flex-row items-center gap-2.5 pb-[7px] pl-6 pr-3 pt-[15px]">
        <Mark size={34} />
        <Text variant="title" className="flex-1">
          {t('common.appName')}
        </Text>
        <SearchEverything compact />
      </View>
      <View role="navigation" aria-label={t('shell.modules')} className="flex-1">
        <ScrollView ref={list} contentContainerClassName="px-3">
          {groups.map(({ phase, names }) => (
            <View key={names[0]} role={phase && 'group'} aria-label={phase && t(`phases.${phase}`)}>
              {phase && (
                <Text variant="tag" color="faint" className="px-3 pt-1 !text-11 uppercase tracking-wider">
                  {t(`phases.${phase}`)}
                </Text>
              )}
              {names.filter(isAvailable).map(entry)}
            </View>
          ))}
        </ScrollView>
        <View className="border-t border-line px-3 py-0.5">{entry('settings')}</View>
      </View>
      <ProfileFooter />
    </View>
  );
});
