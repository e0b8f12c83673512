import {
  competitionSchema,
  registrationSchema,
  type Competition,
  type Registration,
} from '@hunting/core/competitions';
import { byTime } from '../../../helpers/byTime';
import { newId } from '../../../helpers/ids';
import {
  defineList,
  defineStaffList,
  removeRow,
  saveRows,
  whileWriting,
} from '../../storage/cache';
import { refreshSoon } from '../../storage/changes';
import { repeatIfUnanswered, request, type Call } from '../../transport/client';
import type { StaffKind } from '../staffRecords';
import { refreshPaths } from '../../storage/queryClient';

export const competitionList = defineList({
  name: 'competitions',
  item: competitionSchema,
  access: 'member',
  order: byTime('date'),
});

/** The member's confirmed and waitlisted registrations. */
export const registrationList = defineList({
  name: 'registrations',
  item: registrationSchema,
  access: 'member',
});

export const STAFF_COMPETITIONS = '/staff/competitions';

export const staffCompetitionList = defineStaffList({
  name: 'staff-competitions',
  path: STAFF_COMPETITIONS,
  item: competitionSchema,
});

export const staffCompetitions: StaffKind<Competition> = {
  path: '/competitions',
  record: competitionSchema,
  list: staffCompetitionList,
};

/** Also after a refusal or a lost reply, which mean that the phone's lists are behind. */
function refreshLists(): void {
  refreshSoon();
  void refreshPaths(staffCompetitions.path, STAFF_COMPETITIONS);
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
  return whileWriting(registrationList, undefined, async () => {
    const registration = await changeRegistration({
      method: 'POST',
      path: `/competitions/${competitionId}/register`,
      body: { category },
      headers: { 'Idempotency-Key': newId() },
    });
    await saveRows(registrationList, [registration]);
  }).finally(refreshLists);
}

export function cancelRegistration(id: string): Promise<void> {
  return whileWriting(registrationList, [id], async () => {
    await changeRegistration({
      method: 'DELETE',
      path: `/registrations/${id}`,
    });
    await removeRow(registrationList, id);
  }).finally(refreshLists);
}

/** For staff, at any time. */
export function withdrawRegistration(id: string): Promise<Registration> {
  return changeRegistration({
    method: 'DELETE',
    path: `/staff/registrations/${id}`,
  }).finally(refreshLists);
}
