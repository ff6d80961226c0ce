import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { i18n } from '../../i18n';
import { useLanguage, useSetting } from '../../shared/hooks/useAppState';
import { useServices } from '../../shared/hooks/useServices';
import { createTheme, ThemeContext } from '../../shared/theme';

/** Applies the theme and language settings. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = useServices();
  const language = useLanguage();
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = useMemo(
    () => createTheme(colorScheme, language),
    [colorScheme, language],
  );

  useLayoutEffect(() => {
    device.setColorScheme(themeSetting);
  }, [device, themeSetting]);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
