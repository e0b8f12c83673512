import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../../../testing/client';
import { createCompetition } from '../../../testing/competitionFixtures';
import { sql } from '../../src/database';
import { postgresUrl, startTestServer } from '../support/testServer';

const PLACES = 50;
const MEMBERS = 200;

test.runIf(postgresUrl)(
  '200 members race for 50 places on two servers, while some cancel, tap twice or delete their account',
  { timeout: 180_000 },
  async () => {
    const first = await startTestServer();
    onTestFinished(first.stop);
    const second = await startTestServer({
      DATABASE_URL: first.environment.DATABASE_URL,
      DATA_DIR: first.environment.DATA_DIR,
    });
    onTestFinished(second.stop);
    const { id } = await createCompetition(first.staff, { capacity: PLACES });
    const accounts = await Promise.all(
      Array.from({ length: MEMBERS }, () => first.signIn()),
    );
    await first.system.rows(
      sql`update profiles set membership_status = 'active', membership_expires = app.today() + 9`,
    );

    // Each look is one snapshot, so the rules must hold in all of them.
    const looks = [];
    const look = async () =>
      looks.push(
        await first.system.one(sql`
          select count(*) filter (where status = 'confirmed') as confirmed,
            count(*) filter (where status = 'waitlisted') as waiting,
            coalesce(max(arrival) filter (where status = 'confirmed')
              > min(arrival) filter (where status = 'waitlisted'), false) as overtaken,
            (select confirmed_count from competitions where id = ${id}) as counted
          from registrations where competition_id = ${id}`),
      );
    let racing = true;
    const watching = (async () => {
      while (racing) await look();
    })();

    const outcomes = await Promise.all(
      accounts.map(async ({ token, profile }, index) => {
        const phones = [first, second].map(({ url }) => new Client(url, token));
        if (index % 2) phones.reverse();
        const taps = await Promise.all(
          phones.slice(0, index % 3 === 0 ? 2 : 1).map((phone) =>
            phone.send('POST', `/competitions/${id}/register`, {
              category: 'Senior',
            }),
          ),
        );
        expect(taps.map(({ status }) => status).sort()).toEqual(
          [201, 409].slice(0, taps.length),
        );
        const registration = taps.find(({ status }) => status === 201).data;
        if (index % 5 === 0) {
          await Promise.all(
            phones.map((phone) =>
              phone.delete(`/registrations/${registration.id}`),
            ),
          );
        } else if (index % 10 === 1) {
          await phones[1].delete('/account');
        }
        return { profileId: profile.id, began: registration.status };
      }),
    ).finally(() => (racing = false));
    await watching;
    await look();

    expect(
      looks.filter(
        ({ confirmed, waiting, overtaken, counted }) =>
          confirmed > PLACES ||
          (waiting > 0 && confirmed < PLACES) ||
          overtaken ||
          counted !== confirmed,
      ),
    ).toEqual([]);
    expect(looks.at(-1)).toMatchObject({
      confirmed: PLACES,
      waiting: MEMBERS * 0.7 - PLACES,
    });

    const stayed = await first.system.rows(sql`
      select profile_id, status, (select count(*) from notifications n where n.profile_id = r.profile_id) as told
      from registrations r where status <> 'cancelled'`);
    const began = new Map(
      outcomes.map((outcome) => [outcome.profileId, outcome.began]),
    );
    const promotions = stayed.map(({ profile_id, status }) =>
      Number(status !== began.get(profile_id)),
    );
    expect(stayed.map(({ told }) => told)).toEqual(promotions);
    expect(promotions).toContain(1);
  },
);
