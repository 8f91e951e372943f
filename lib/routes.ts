import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A story that the map centres on and selects. */
export interface MapFocus {
  storyId: string;
  latitude: number;
  longitude: number;
}

export type TabParamList = {
  Map: MapFocus | undefined;
  Feed: undefined;
  Briefs: undefined;
  LiveTv: undefined;
  Signals: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Story: { storyId: string };
  Search: undefined;
  Browser: { url: string; title: string };
  Incident: { incidentId: string };
  PhotoViewer: { incidentId: string; photoId: string };
  Brief: { briefId: string };
  RegionPicker: undefined;
  Player: { channelId: string };
  Paywall: { featureName: string } | undefined;
  Settings: undefined;
  Language: undefined;
  DataSources: undefined;
  SignIn: undefined;
  VerifyCode: { email: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
