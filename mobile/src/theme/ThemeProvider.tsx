import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePreference } from '../preferences/use-preference';
import { useServices } from '../providers/services-context';
import { COLORS } from './colors';
import { createPaperTheme } from './library-themes';
import { ColorSchemeContext } from './theme-context';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={name as keyof typeof Ionicons.glyphMap} size={size} color={color} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi } = useServices();
  const [appearance] = usePreference('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);

  useEffect(() => {
    systemUi.setAppearance(appearance);
    void systemUi.setBackgroundColor(COLORS[colorScheme].background);
  }, [systemUi, appearance, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ColorSchemeContext>
  );
}
