import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale, useWidth, useWording } from '@/context/appearance';

import { DialogHost } from './DialogHost';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';

const widths = { small: 460, medium: 600, large: 960 };

const heights = { low: 520, small: 680, medium: 680, large: 860 };

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  size?: keyof typeof widths;
  /** Takes a fixed height and leaves scrolling to its content, such as a virtual list. */
  fill?: boolean | 'low';
  /** A tap outside closes it too. For sheets that hold no input. */
  light?: boolean;
  /** Buttons, with the main one last. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog in the middle of a tablet, and a sheet from the bottom of a phone. Shown while it is mounted. */
export function Sheet({ title, subtitle, onClose, size = 'medium', fill, light, footer, children }: Props) {
  const { t } = useWording();
  const isPhone = useWidth() === 'phone';
  const textScale = useTextScale();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} dimmed onClose={onClose} onPressOutside={light ? onClose : undefined}>
      <DialogHost>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, marginTop: insets.top }}
        >
          <Rise className={clsx('flex-1 items-center', isPhone ? 'justify-end pt-6' : 'justify-center p-6')}>
            <View
              className={clsx(
                'w-full shrink overflow-hidden border border-line bg-surface web:low:overflow-y-auto',
                isPhone ? 'rounded-t-[32px]' : 'rounded-[32px]',
              )}
              style={[
                isPhone ? { paddingBottom: insets.bottom } : { maxWidth: widths[size] * textScale },
                fill && { height: heights[fill === 'low' ? fill : size] * textScale },
              ]}
            >
              <View className="min-h-[72px] justify-center pb-3 pl-6 pr-16 pt-5">
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              {fill ? (
                <View className="flex-1 web:low:min-h-80">{children}</View>
              ) : (
                <FormScroll className="web:low:!shrink-0" contentContainerClassName="gap-4 px-6 pb-6">
                  {children}
                </FormScroll>
              )}
              {footer && (
                <View className="flex-row flex-wrap items-center justify-end gap-2.5 border-t border-line px-6 py-4">
                  {footer}
                </View>
              )}
              {/* Last, so that the focus starts in the content. */}
              <View className="absolute right-4 top-4">
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </Rise>
        </KeyboardAvoidingView>
      </DialogHost>
    </Overlay>
  );
}
