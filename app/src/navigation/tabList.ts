import {
  CalendarDays,
  ClipboardList,
  Mic,
  Settings as Cog,
} from '../components/icons';
import { Dictate } from '../screens/dictate/dictate';
import { TodayTab } from '../screens/emr/todayTab';
import { Settings } from '../screens/settings/settings';
import { Visits } from '../screens/visits/visits';

export const TABS = [
  { name: 'Today', icon: CalendarDays, component: TodayTab },
  { name: 'Visits', icon: ClipboardList, component: Visits },
  { name: 'Dictate', icon: Mic, component: Dictate },
  { name: 'Settings', icon: Cog, component: Settings },
] as const;
