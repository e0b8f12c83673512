import { strings } from '../../i18n';
import { CalendarScreen } from '../../screens/events/CalendarScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventEditorScreen } from '../../screens/events/EventEditorScreen';
import { StaffEventsScreen } from '../../screens/events/StaffEventsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Calendar: undefined;
    EventDetail: { id: string };
    StaffEvents: undefined;
    EventEditor: { id?: string } | undefined;
  }
}

const { event, staff } = strings.events;

export const calendarRoutes: FeatureRoutes = {
  screens: {
    Calendar: {
      component: CalendarScreen,
      title: strings.common.tabs.Calendar,
      access: 'anyone',
    },
    EventDetail: {
      component: EventDetailScreen,
      title: event,
      access: 'anyone',
    },
    StaffEvents: {
      component: StaffEventsScreen,
      title: staff.title,
      access: 'staff',
    },
    EventEditor: {
      component: EventEditorScreen,
      title: event,
      access: 'staff',
      hideTabBar: true,
    },
  },
  staffMenu: [
    {
      screen: 'StaffEvents',
      label: staff.title,
      description: staff.description,
      icon: 'calendar-edit',
      order: 50,
    },
  ],
};
