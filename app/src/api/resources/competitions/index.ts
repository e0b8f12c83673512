import {
  competitionSchema,
  registrationSchema,
  type Competition,
  type Registration,
} from '@hunting/core/competitions';
import { newId } from '../../../helpers/ids';
import { defineList, removeRow, saveRows } from '../../storage/cache';
import { repeatIfUnanswered, request, type Call } from '../../transport/client';
import type { StaffKind } from '../staffRecords';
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

export const staffCompetitionList = defineList({
  name: 'staff-competitions',
  path: STAFF_COMPETITIONS,
  item: competitionSchema,
  access: 'staff',
});

export const staffCompetitions: StaffKind<Competition> = {
  path: competitionList.path,
  record: competitionSchema,
  list: staffCompetitionList,
};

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
