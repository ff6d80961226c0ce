import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { LeafMagnifierScreen } from '../../features/identify';
import { PhotoViewerScreen } from '../../features/plant-detail';
import { DiaryEntryScreen, PlantFormScreen } from '../../features/plant-form';
import {
  LicencesScreen,
  PrivacyScreen,
  SettingsScreen,
} from '../../features/settings';
import { CityPickerScreen } from '../../features/weather';
import type { RootStackParams } from '../../shared/navigation/routes';
import { useTheme } from '../../shared/theme';
import { TabNavigator } from './TabNavigator';
import { useExternalNavigation } from './useExternalNavigation';

const Root = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const handleReady = useExternalNavigation(navigationRef);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colorScheme, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={TabNavigator} />
        <Root.Screen name="PlantForm" component={PlantFormScreen} />
        <Root.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Root.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Root.Screen
          name="LeafMagnifier"
          component={LeafMagnifierScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Root.Screen name="CityPicker" component={CityPickerScreen} />
        <Root.Screen name="Settings" component={SettingsScreen} />
        <Root.Screen name="Privacy" component={PrivacyScreen} />
        <Root.Screen name="Licences" component={LicencesScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
