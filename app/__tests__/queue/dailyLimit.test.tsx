import { act, screen, waitFor } from '@testing-library/react-native';
import { limits } from '@hunting/core/limits';
import { randomUUID } from 'node:crypto';
import { network } from '../../__mocks__/device/network';
import {
  DESCRIPTION,
  fillReport,
  HERE,
  reportBy,
  startAsMember as openAsMember,
} from '../incidents/steps';
import { open, reopenApp, restartApp } from '../support/app';
import { press } from '../support/forms';
import {
  app,
  newMarker,
  save,
  sees,
  startAsMember,
  takePhotos,
  withFakeTime,
} from './rig';

const HOUR = 60 * 60_000;

const newReport = (photoIds = []) =>
  ({
    kind: 'incidents',
    action: 'create',
    recordId: randomUUID(),
    label: 'Other',
    payload: { category: 'other', description: DESCRIPTION, ...HERE },
    photoIds,
  }) as const;

async function useUpTheDay(member) {
  for (let n = 0; n < limits.incidentsPerDay; n += 1) await reportBy(member);
}

test('a report past the day’s limit says that it waits, and why, also after a restart', async () => {
  await useUpTheDay(await openAsMember());
  await fillReport();
  await press('Submit');

  const why = /^Staff do not have this report yet: a member can send 100 a day/;
  await sees(why);
  expect(screen.getByText('Queued')).toBeTruthy();
  await restartApp();
  await open('Unsent');
  await sees(why);
  expect(screen.queryByText('Not sent')).toBeNull();
  expect(network.writes()).toHaveLength(1);
});

test('other writes go meanwhile, and Send now asks again', async () => {
  const member = await startAsMember();
  await useUpTheDay(member);
  await save(
    newReport(),
    newReport(),
    newMarker('Feeder', await takePhotos(member, 1)),
  );

  await sees('Feeder: Sent');
  await reopenApp();
  expect(app.unsentCount).toBe(2);
  expect(network.writes()).toHaveLength(4);
  await act(() => app.retry());
  await waitFor(() => expect(network.writes()).toHaveLength(6));
});

test('it spends no retries all day, and goes by itself with its photo at midnight', async () => {
  const member = await startAsMember();
  const report = newReport(await takePhotos(member, 1));
  await withFakeTime(async (pass) => {
    const midnight = Date.now() + 9.5 * HOUR;
    network.intercept = ({ method }) =>
      method === 'POST' && Date.now() < midnight
        ? {
            status: 429,
            headers: {
              'retry-after': String(Math.ceil((midnight - Date.now()) / 1000)),
            },
            body: JSON.stringify({
              code: 'too_many_reports',
              message: 'Tomorrow',
            }),
          }
        : undefined;
    await save(report);
    await pass(9.5 * HOUR - 2000);
    expect(network.writes()).toHaveLength(10);
    await pass(2000);
    // In small steps, since the real server answers in real time.
    while (app.unsentCount > 0) await pass(1);
    expect(network.writes()).toHaveLength(12);
  });

  expect(await member.list('/incidents')).toMatchObject([
    { id: report.recordId, photo_paths: [expect.any(String)] },
  ]);
});
