import { type Session, sql } from '../../database';
import { removeReleasedFiles } from '../../files/cleanUp';
import type { Services } from '../../services';
import { cleanAhead, forgetReporter } from '../incidents/forgetReporter';
import { forgetAddress } from './signInLimits';

/** The only way to delete a profile, so that no report is left with the person's name in it. */
export async function deleteAccount(
  system: Session,
  services: Services,
  profileId: string,
): Promise<void> {
  const ahead = await cleanAhead(system, services, profileId);
  const email = await system.transaction(async (tx) => {
    // The lock keeps out new reports. A deletion that got there first leaves nothing to do.
    const profile = await tx.maybe<{ email: string }>(
      sql`select email from profiles where id = ${profileId} for update`,
    );
    if (!profile) return undefined;
    await forgetReporter(tx, services, profileId, ahead);
    await tx.rows(sql`delete from profiles where id = ${profileId}`);
    return profile.email;
  });
  if (!email) return;
  // The account is gone whatever follows: the jobs finish what fails here.
  await Promise.allSettled([
    forgetAddress(services, email),
    removeReleasedFiles(services),
  ]);
}
