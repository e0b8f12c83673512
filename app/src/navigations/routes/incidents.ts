import { soleEditor } from '../../components/form/soleEditor';
import { ReopenInterruptedForm } from '../../hooks/data/useDraft';
import { strings } from '../../i18n';
import { IncidentCaseScreen } from '../../screens/incidents/IncidentCaseScreen';
import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import {
  IncidentEditScreen,
  IncidentReportScreen,
  KeepEmergencyNumber,
} from '../../screens/incidents/IncidentReportScreen';
import { IncidentTriageScreen } from '../../screens/incidents/IncidentTriageScreen';
import { useSubmittedCount } from '../../screens/incidents/IncidentTriageScreen/StatusChips';
import { MyIncidentsScreen } from '../../screens/incidents/MyIncidentsScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    IncidentReport: { lat?: number; lon?: number } | undefined;
    IncidentEdit: { id: string };
    IncidentDetail: { id: string };
    MyIncidents: undefined;
    IncidentTriage: undefined;
    IncidentCase: { id: string };
  }
}

const { report, mine, detail, triage, review } = strings.incidents;

export const incidentsRoutes: FeatureRoutes = {
  screens: {
    IncidentReport: {
      component: soleEditor(IncidentReportScreen),
      title: report.title,
      access: 'member',
      numberParams: ['lat', 'lon'],
      hideTabBar: true,
    },
    IncidentEdit: {
      component: soleEditor(IncidentEditScreen),
      title: report.editTitle,
      access: 'member',
      hideTabBar: true,
    },
    IncidentDetail: {
      component: IncidentDetailScreen,
      title: detail.title,
      access: 'member',
    },
    MyIncidents: {
      component: MyIncidentsScreen,
      title: mine.title,
      access: 'member',
    },
    IncidentTriage: {
      component: IncidentTriageScreen,
      title: triage.title,
      access: 'staff',
    },
    IncidentCase: {
      component: IncidentCaseScreen,
      title: review.title,
      access: 'staff',
    },
  },
  moreMenu: [
    {
      screen: 'MyIncidents',
      label: mine.title,
      description: mine.menuDescription,
      icon: 'alert-outline',
      order: 40,
    },
  ],
  staffMenu: [
    {
      screen: 'IncidentTriage',
      label: triage.title,
      description: triage.menuDescription,
      icon: 'alert-outline',
      order: 20,
      useCount: useSubmittedCount,
    },
  ],
  rootComponents: [ReopenInterruptedForm, KeepEmergencyNumber],
};
