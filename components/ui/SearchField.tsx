import { type Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { largestTextScale } from '@/constants/fonts';
import type { Shortcut } from '@/constants/shortcuts';
import { useColors, useWording } from '@/context/appearance';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { filledBox, type InputProps } from './Labelled';
import { ShortcutHint } from './ShortcutHint';

type Props = InputProps<string> &
  Pick<TextInputProps, 'placeholder' | 'onKeyPress' | 'onSubmitEditing'> & {
    shortcut?: Shortcut;
    ref?: Ref<TextInput>;
  };

export function SearchField({ label, onChange, shortcut, ...input }: Props) {
  const { t } = useWording();
  const colors = useColors();
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={largestTextScale}
        onChangeText={onChange}
        className={`${filledBox()} px-11 font-body text-14 text-ink`}
        {...input}
      />
      <View pointerEvents="none" className="absolute inset-x-4 flex-row items-center justify-between">
        <Icon name="search-outline" color="faint" />
        {shortcut && !input.value && <ShortcutHint shortcut={shortcut} />}
      </View>
      {input.value !== '' && (
        <View className="absolute right-0.5">
          <IconButton
            icon="close-circle"
            color="faint"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
