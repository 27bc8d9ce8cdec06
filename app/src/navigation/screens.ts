import type { ComponentType } from 'react';
import { PreVisitBrief } from '../screens/emr/brief/preVisitBrief';
import { TypedVisit } from '../screens/emr/schedule/typedVisit';
import { AccessLog } from '../screens/settings/accessLog';
import { DocumentScreen } from '../screens/documents/documentScreen';
import { TemplateEditor } from '../screens/templates/templateEditor';
import { Templates } from '../screens/templates/templates';
import { Account } from '../screens/settings/account';
import { DeleteAccount } from '../screens/settings/deleteAccount';
import { Devices } from '../screens/settings/devices';
import { TwoStep } from '../screens/settings/twoStep/twoStep';
import { Recorder } from '../screens/visit/recorder/recorder';
import { NoteReview } from '../screens/visit/review/noteReview';
import type { ScreenProps, StackParams } from './routes';
import { Tabs } from './tabs';

/** The screens of a signed-in clinician. The first is where the app opens. */
export const SCREENS: {
  [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>>;
} = {
  Tabs,
  Recorder,
  NoteReview,
  Brief: PreVisitBrief,
  TypedVisit,
  Document: DocumentScreen,
  Templates,
  TemplateEditor,
  Account,
  TwoStep,
  Devices,
  AccessLog,
  DeleteAccount,
};
