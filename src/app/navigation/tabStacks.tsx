import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import {
  CareScreen,
  PestFirstAidScreen,
  PestGuideScreen,
  RepotAdvisorScreen,
  RoutineScreen,
  SunlightHeatScreen,
  VentilationScreen,
  WaterThermometerScreen,
} from '../../features/care';
import { PlantSitterScreen } from '../../features/calendar';
import { ArchiveScreen, GardenScreen } from '../../features/garden';
import {
  SpeciesDetailScreen,
  SpeciesExplorerScreen,
  WizardScreen,
} from '../../features/identify';
import { HistoryChapterScreen, LearnScreen } from '../../features/learn';
import {
  PhotoHistoryScreen,
  PlantDetailScreen,
} from '../../features/plant-detail';
import { WeatherReaderScreen } from '../../features/weather';
import type {
  CareStackParams,
  GardenStackParams,
  IdentifyStackParams,
  LearnStackParams,
  SharedStackParams,
} from '../../shared/navigation/routes';

const SCREEN_OPTIONS = { headerShown: false };

const Shared = createNativeStackNavigator<SharedStackParams>();
const Identify = createNativeStackNavigator<IdentifyStackParams>();
const Garden = createNativeStackNavigator<GardenStackParams>();
const Care = createNativeStackNavigator<CareStackParams>();
const Learn = createNativeStackNavigator<LearnStackParams>();

const SHARED_SCREENS = (
  <>
    <Shared.Screen name="PlantDetail" component={PlantDetailScreen} />
    <Shared.Screen name="PhotoHistory" component={PhotoHistoryScreen} />
    <Shared.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
    <Shared.Screen name="Wizard" component={WizardScreen} />
    <Shared.Screen name="WeatherReader" component={WeatherReaderScreen} />
    <Shared.Screen name="WaterThermometer" component={WaterThermometerScreen} />
    <Shared.Screen name="PestFirstAid" component={PestFirstAidScreen} />
    <Shared.Screen name="PestGuide" component={PestGuideScreen} />
    <Shared.Screen name="SunlightHeat" component={SunlightHeatScreen} />
    <Shared.Screen name="RepotAdvisor" component={RepotAdvisorScreen} />
  </>
);

export function IdentifyStack(): ReactElement {
  return (
    <Identify.Navigator screenOptions={SCREEN_OPTIONS}>
      <Identify.Screen
        name="SpeciesExplorer"
        component={SpeciesExplorerScreen}
      />
      {SHARED_SCREENS}
    </Identify.Navigator>
  );
}

export function GardenStack(): ReactElement {
  return (
    <Garden.Navigator screenOptions={SCREEN_OPTIONS}>
      <Garden.Screen name="Garden" component={GardenScreen} />
      <Garden.Screen name="Archive" component={ArchiveScreen} />
      <Garden.Screen name="PlantSitter" component={PlantSitterScreen} />
      {SHARED_SCREENS}
    </Garden.Navigator>
  );
}

export function CareStack(): ReactElement {
  return (
    <Care.Navigator screenOptions={SCREEN_OPTIONS}>
      <Care.Screen name="Care" component={CareScreen} />
      <Care.Screen name="Routine" component={RoutineScreen} />
      <Care.Screen name="Ventilation" component={VentilationScreen} />
      {SHARED_SCREENS}
    </Care.Navigator>
  );
}

export function LearnStack(): ReactElement {
  return (
    <Learn.Navigator screenOptions={SCREEN_OPTIONS}>
      <Learn.Screen name="Learn" component={LearnScreen} />
      <Learn.Screen name="HistoryChapter" component={HistoryChapterScreen} />
    </Learn.Navigator>
  );
}
