import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/context/appearance';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  icon: IconName;
  confirmLabel: string;
  destructive?: boolean;
  disabled?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  text,
  icon,
  confirmLabel,
  destructive,
  disabled,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useWording();
  return (
    <Sheet
      title={title}
      size="small"
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} className="grow" />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            disabled={disabled}
            onPress={onConfirm}
            className="grow"
          />
        </>
      }
    >
      <View className="flex-row items-start gap-4">
        <IconTile name={icon} tone={destructive ? 'danger' : 'accent'} large />
        <Text color="muted" className="flex-1 self-center">
          {text}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}
