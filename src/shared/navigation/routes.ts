import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { HistoryChapterId } from '../../content/history';
import type { PestGuideId } from '../../content/pests';
import type { SpeciesId } from '../../domain/species';

/** Typed text by field name. */
type FormDraft = Record<string, string>;

type ToolParams = { plantId?: string } | undefined;

/** Registered in every tab that can open them, so that Back returns to the opener. */
export type SharedStackParams = {
  PlantDetail: { plantId: string };
  PhotoHistory: { plantId: string };

  SpeciesDetail: { speciesId: SpeciesId };
  Wizard: undefined;
  WeatherReader: undefined;

  WaterThermometer: ToolParams;
  PestFirstAid: ToolParams;
  PestGuide: { guideId: PestGuideId; plantId?: string };
  SunlightHeat: ToolParams;
  RepotAdvisor: ToolParams;
};

export type IdentifyStackParams = SharedStackParams & {
  SpeciesExplorer: undefined;
};

export type GardenStackParams = SharedStackParams & {
  Garden: undefined;
  Archive: undefined;
  PlantSitter: undefined;
};

export type CareStackParams = SharedStackParams & {
  Care: undefined;
  Routine: undefined;
  Ventilation: undefined;
};

export type LearnStackParams = {
  Learn: undefined;
  HistoryChapter: { chapterId: HistoryChapterId };
};

export type TabParams = {
  IdentifyTab: NavigatorScreenParams<IdentifyStackParams> | undefined;
  GardenTab: NavigatorScreenParams<GardenStackParams> | undefined;
  CareTab: NavigatorScreenParams<CareStackParams> | undefined;
  LearnTab: NavigatorScreenParams<LearnStackParams> | undefined;
};

/** Screens that cover the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  PlantForm:
    { plantId?: string; speciesId?: SpeciesId; draft?: FormDraft } | undefined;
  DiaryEntry: { plantId: string; entryId?: string; draft?: FormDraft };
  PhotoViewer: { plantId: string; entryId: string };

  LeafMagnifier: { speciesId: SpeciesId };
  CityPicker: undefined;

  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
};

type RouteParams = RootStackParams &
  IdentifyStackParams &
  GardenStackParams &
  CareStackParams &
  LearnStackParams;

export type ScreenProps<Name extends keyof RouteParams> = Pick<
  NativeStackScreenProps<RouteParams, Name>,
  'route'
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
