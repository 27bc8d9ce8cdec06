import type {
  Appointment,
  DocumentKind,
  LetterDetails,
  Patient,
  Template,
} from '@chartwren/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Visits: undefined;
  Dictate: undefined;
  Settings: undefined;
};

/** Of these params, only a visit's id ever reaches a URL. */
export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Microphone: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recorder: { visitId: string };
  NoteReview: { visitId: string };
  Brief: { patient: Patient; appointment?: Appointment };
  TypedVisit: undefined;
  Document: { visitId: string; kind: DocumentKind; details?: LetterDetails };
  Templates: undefined;
  TemplateEditor: { template: Template; isNew?: boolean };
  Account: undefined;
  TwoStep: undefined;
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
