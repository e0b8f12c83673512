import {
  competitionSchema,
  registrationSchema,
  type Competition,
  type CompetitionInput,
  type Registration,
} from '@hunting/core/competitions';
import { defineList, removeRow, saveRows } from '../../storage/cache';
import { request, requestDone } from '../../transport/client';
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

export async function register(
  competitionId: string,
  category: string,
): Promise<Registration> {
  try {
    const registration = await request({
      method: 'POST',
      path: `/competitions/${competitionId}/register`,
      body: { category },
      schema: registrationSchema,
    });
    await saveRows(registrationList, [registration]);
    return registration;
  } finally {
    refreshLists();
  }
}

export async function cancelRegistration(id: string): Promise<void> {
  try {
    await request({
      method: 'DELETE',
      path: `/registrations/${id}`,
      schema: registrationSchema,
    });
    await removeRow(registrationList, id);
  } finally {
    refreshLists();
  }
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
