import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Visits: undefined;
  Dictate: undefined;
  Settings: undefined;
};

/** The signed-in screens. Of their params, only a visit's id reaches a URL. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recorder: { visitId: string };
  NoteReview: { visitId: string };
  Account: undefined;
  Devices: undefined;
  AccessLog: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation types `useNavigation` through this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
