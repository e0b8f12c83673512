import {
  incidentCaseSchema,
  incidentSchema,
  type IncidentCase,
  type Review,
} from '@hunting/core/incidents';
import { defineList } from '../../storage/cache';
import { refreshSoon } from '../../storage/changes';
import { repeatIfUnanswered, request } from '../../transport/client';
import { releasePhotos } from '../../storage/images';

export const TRIAGE_PATH = '/staff/incidents';
/** The name of the one new report that a member may have unfinished. */
export const INCIDENT_DRAFT = 'incident';

export const ownIncidents = defineList({
  name: 'incidents',
  item: incidentSchema,
  access: 'member',
  releaseFiles: releasePhotos,
});

export function readIncidentCase(id: string): Promise<IncidentCase> {
  return request({ path: `${TRIAGE_PATH}/${id}`, schema: incidentCaseSchema });
}

/** The report may be the reviewer's own, which the phone keeps. */
export function reviewIncident(
  id: string,
  review: Review,
): Promise<IncidentCase> {
  return repeatIfUnanswered(() =>
    request({
      method: 'PUT',
      path: `${TRIAGE_PATH}/${id}`,
      body: review,
      schema: incidentCaseSchema,
    }),
  ).finally(refreshSoon);
}
