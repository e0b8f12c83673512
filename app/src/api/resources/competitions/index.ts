import {
  competitionSchema,
  registrationSchema,
  type Competition,
  type CompetitionInput,
  type Registration,
} from '@hunting/core/competitions';
import { newId } from '../../../helpers/ids';
import { defineList, removeRow, saveRows } from '../../storage/cache';
import {
  repeatIfUnanswered,
  request,
  requestDone,
  type Call,
} from '../../transport/client';
import { savingCall, type SaveTarget } from '../editableList';
import { refreshPaths } from '../../storage/queryClient';

export const competitionList = defineList({
  name: 'competitions',
  path: '/competitions',
  item: competitionSchema,
  access: 'member',
});

/** The member's confirmed and waitlisted registrations. */
export const registrationList = defineList({
  name: 'registrations',
  path: '/registrations',
  item: registrationSchema,
  access: 'member',
});

export const STAFF_COMPETITIONS = '/staff/competitions';

/** Also after a refusal or a lost reply, which mean that the phone's lists are behind. */
function refreshLists(): void {
  void refreshPaths(
    competitionList.path,
    registrationList.path,
    STAFF_COMPETITIONS,
  );
}

function changeRegistration(call: Call): Promise<Registration> {
  return repeatIfUnanswered(() =>
    request({ ...call, schema: registrationSchema }),
  );
}

export function register(
  competitionId: string,
  category: string,
): Promise<void> {
  return changeRegistration({
    method: 'POST',
    path: `/competitions/${competitionId}/register`,
    body: { category },
    headers: { 'Idempotency-Key': newId() },
  })
    .then((registration) => saveRows(registrationList, [registration]))
    .finally(refreshLists);
}

export function cancelRegistration(id: string): Promise<void> {
  return changeRegistration({ method: 'DELETE', path: `/registrations/${id}` })
    .then(() => removeRow(registrationList, id))
    .finally(refreshLists);
}

/** For staff, at any time. */
export function withdrawRegistration(id: string): Promise<Registration> {
  return changeRegistration({
    method: 'DELETE',
    path: `/staff/registrations/${id}`,
  }).finally(refreshLists);
}

export function saveCompetition(
  target: SaveTarget,
  body: CompetitionInput,
): Promise<Competition> {
  return request({
    ...savingCall(competitionList.path, target),
    body,
    schema: competitionSchema,
  }).finally(refreshLists);
}

export function deleteCompetition(id: string): Promise<void> {
  return requestDone({ method: 'DELETE', path: `/competitions/${id}` }).finally(
    refreshLists,
  );
}
