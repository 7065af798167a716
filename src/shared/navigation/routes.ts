import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DetailSegment = 'journal' | 'photos' | 'reminders';

export type TabParamList = {
  Home: undefined;
  Tasks: undefined;
  Insights: undefined;
  /** `query` opens the search with that text. */
  Archive: { query: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `cuttingId`, or starts a new cutting that `sourceCuttingId` or the stored draft prefills. */
  CuttingForm:
    { cuttingId?: string; sourceCuttingId?: string; isDraftRestored?: boolean } | undefined;
  CuttingDetail: { cuttingId: string; segment?: DetailSegment };
  PhotoViewer: { cuttingId: string; photoId: string };
  PhotoCompare: { cuttingId: string };
  TimeLapse: { cuttingId: string };
  Import: undefined;
  Restore: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation reads this global interface to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
