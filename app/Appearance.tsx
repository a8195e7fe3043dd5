import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { fixedColors, palettes } from '@/constants/colors';
import { fonts, largestTextScale } from '@/constants/fonts';
import { useStores } from '@/context/app';
import {
  ColorsContext,
  TextScaleContext,
  type Width,
  WidthContext,
  WordingContext,
} from '@/context/appearance';
import { mapValues } from '@/domain/collections';
import { wordingFor } from '@/domain/wording/wording';

const colors = mapValues(palettes, (palette) => ({ ...palette, ...fixedColors }));

// Paper's Babel plugin does not know `MD3DarkTheme`, so importing that would bundle every component.
const paperThemes = mapValues(colors, (palette, scheme) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  fonts: configureFonts({ config: { fontFamily: fonts.body, fontWeight: 'normal' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    onPrimary: palette.surface,
    primaryContainer: palette['accent-tint'],
    onPrimaryContainer: palette.ink,
    surface: palette.surface,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    elevation: mapValues(DefaultTheme.colors.elevation, () => palette.surface),
  },
}));

const arrows: Partial<Record<string, IconName>> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
};

/** Paper draws only the calendar's arrows. Its own would be unnamed images, from a second icon font. */
const paperSettings = {
  icon: ({ name }: { name: string }) => <Icon name={arrows[name] ?? 'chevron-down'} />,
};

function widthFor(points: number): Width {
  if (points >= 1100) return 'desk';
  return points >= 700 ? 'tablet' : 'phone';
}

/** A browser reports no font scale. Its setting shows in the size of a rem. */
const remScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Language, theme, width and text size, for everything below. Large text gets a narrower screen's layout. */
export function Appearance({ children }: { children: ReactNode }) {
  const { language, theme } = useStore(useStores().preferences);
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, Math.min(fontScale, largestTextScale), remScale);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  // In a browser NativeWind sets its class only for a named scheme; on a device, naming one hides the system's.
  useLayoutEffect(() => colorScheme.set(Platform.OS === 'web' ? scheme : theme), [scheme, theme]);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <WordingContext value={wordingFor(language)}>
      <ColorsContext value={colors[scheme]}>
        <WidthContext value={widthFor(width / textScale)}>
          <TextScaleContext value={textScale}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <PaperProvider theme={paperThemes[scheme]} settings={paperSettings}>
              {children}
            </PaperProvider>
          </TextScaleContext>
        </WidthContext>
      </ColorsContext>
    </WordingContext>
  );
}
