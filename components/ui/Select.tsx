import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useWording } from '@/context/appearance';

import { Icon } from './Icon';
import { type Description, filledBox, Labelled } from './Labelled';
import { Menu, MenuItem } from './Menu';
import type { ChoiceProps } from './Segments';
import { Text } from './Text';

interface BoxProps extends Description {
  label: string;
  chosen: string | undefined;
  leading?: ReactNode;
  error?: string;
  readOnly?: boolean;
  onPress: () => void;
}

/** A filled field that opens a menu or a picker. */
export function SelectBox({ label, chosen, leading, error, readOnly, onPress, ...description }: BoxProps) {
  const { t } = useWording();
  return (
    <Pressable
      role="button"
      aria-label={chosen ? `${label}: ${chosen}` : label}
      {...description}
      disabled={readOnly}
      onPress={onPress}
      className={clsx(filledBox(error), 'flex-row items-center gap-2 px-4 py-1 active:opacity-70')}
    >
      {leading}
      <Text color={chosen ? 'ink' : 'faint'} numberOfLines={2} className="flex-1">
        {chosen ?? (readOnly ? '–' : t('picker.choose'))}
      </Text>
      {!readOnly && <Icon name="chevron-down" size={18} />}
    </Pressable>
  );
}

/** One of more options than fit in a row. */
export function Select<Value>({
  label,
  note,
  error,
  options,
  value,
  onChange,
  readOnly,
}: ChoiceProps<Value>) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled label={label} note={note} error={error}>
      {(description) => (
        <Menu
          label={label}
          trigger={(open) => (
            <SelectBox
              {...description}
              label={label}
              chosen={chosen?.label}
              error={error}
              readOnly={readOnly}
              onPress={open}
            />
          )}
        >
          {options.map((option, index) => (
            <MenuItem
              key={index}
              role="radio"
              label={option.label}
              checked={option === chosen}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Menu>
      )}
    </Labelled>
  );
}
