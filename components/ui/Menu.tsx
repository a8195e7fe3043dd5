import { createContext, type ReactNode, useContext, useState } from 'react';
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from 'react-native';

import { floating } from '@/constants/colors';
import { useTextScale, useWidth } from '@/context/appearance';

import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Tap } from './Tap';
import { Text } from './Text';

const CloseMenuContext = createContext<(() => void) | undefined>(undefined);

const margin = 12;

function Popover({ anchor, children }: { anchor: LayoutRectangle; children: ReactNode }) {
  const screen = useWindowDimensions();
  const width = Math.min(
    Math.max(anchor.width, (useWidth() === 'phone' ? 320 : 300) * useTextScale()),
    screen.width - 2 * margin,
  );
  const fitsRight = anchor.x + width <= screen.width - margin;
  const left = Math.max(margin, fitsRight ? anchor.x : anchor.x + anchor.width - width);
  const below = screen.height - anchor.y - anchor.height;
  const place =
    below >= Math.min(anchor.y, 360)
      ? { top: anchor.y + anchor.height + 4, maxHeight: below - 3 * margin }
      : { bottom: screen.height - anchor.y + 4, maxHeight: anchor.y - 4 * margin };
  return (
    <View
      className="absolute overflow-hidden rounded-2xl border border-line bg-surface"
      style={{ left, width, ...place, ...floating }}
    >
      <ScrollView role="toolbar" aria-orientation="vertical" contentContainerClassName="p-1.5">
        {children}
      </ScrollView>
    </View>
  );
}

interface MenuProps {
  label: string;
  trigger: (open: () => void) => ReactNode;
  /** Mounted only while the menu is open. */
  children: ReactNode;
}

export function Menu({ label, trigger, children }: MenuProps) {
  const [view, setView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const close = () => setAnchor(undefined);
  return (
    <View ref={setView} collapsable={false} className="max-w-full">
      {trigger(() => view?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height })))}
      {anchor && (
        <Overlay label={label} dimmed={false} onClose={close} onPressOutside={close}>
          <Popover anchor={anchor}>
            <CloseMenuContext value={close}>{children}</CloseMenuContext>
          </Popover>
        </Overlay>
      )}
    </View>
  );
}

interface ItemProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  detail?: string;
  /** A checkbox leaves the menu open for the next one. */
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuItem({
  label,
  onPress,
  icon,
  detail,
  role = 'button',
  checked,
  destructive,
  disabled,
}: ItemProps) {
  const closeMenu = useContext(CloseMenuContext);
  const color = destructive ? 'danger' : 'ink';
  function press() {
    if (role !== 'checkbox') closeMenu?.();
    onPress();
  }
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      className="min-h-11 flex-row items-center gap-3 rounded-xl px-3 py-1.5 web:hover:bg-field"
    >
      {icon && <Icon name={icon} color={color} />}
      <Text color={checked ? 'accent' : color} className="flex-1">
        {label}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {checked !== undefined && (
        <Icon name="checkmark" size={18} color={checked ? 'accent' : 'transparent'} />
      )}
    </Tap>
  );
}

export const MenuDivider = () => <View className="mx-3 my-1.5 border-t border-line" />;

export function MenuHeading({ label }: { label: string }) {
  return (
    <Text variant="tag" color="faint" className="px-3 pb-1 pt-2 uppercase tracking-wide">
      {label}
    </Text>
  );
}
