import fs from 'node:fs';
import vm from 'node:vm';
import type { Profile } from '@hunting/core/accounts';
import type { Ground } from '@hunting/core/grounds';
import { strings } from '../../../app/src/i18n';
import type { Device, Platform } from './device';
import { Phone } from './Phone';

const MEMBER: Profile = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'member@example.org',
  full_name: 'A Member',
  licence_number: 'L-1',
  membership_status: 'active',
  membership_expires: '2999-12-31',
  role: 'user',
  notify_news: true,
  notify_competitions: true,
  notify_incidents: true,
  verification_requested_at: null,
  rejection_reason: null,
  created_at: '2026-01-01T00:00:00.000Z',
};

const GROUND: Ground = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'High Wood',
  registry_code: null,
  owner_profile_id: null,
  area_ha: 18_000,
  bbox: [-1.5, 42.7, -1.3, 42.9],
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [-1.5, 42.7],
        [-1.3, 42.7],
        [-1.4, 42.9],
        [-1.5, 42.7],
      ],
    ],
  },
  archived: false,
  updated_at: '2026-01-01T00:00:00.000Z',
};

/** The boundary comes from the server, so that it passes through axios and zod as they are bundled. */
function membersPhone(platform: Platform): Device {
  const stored = {
    profile: MEMBER,
    [`accounts/${MEMBER.id}/preferences/ground`]: {
      value: { chosenId: GROUND.id, recentIds: [GROUND.id] },
    },
  };
  return {
    platform,
    values: new Map(
      Object.entries(stored).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
    keychain: { username: MEMBER.id, password: 'token' },
    position: { lat: 42.78, lon: -1.4 },
    replies: { [`/grounds/${GROUND.id}`]: GROUND },
  };
}

async function boot(
  bundle: vm.Script,
  device: Device,
  goal: string,
  tab?: string,
): Promise<void> {
  const phone = new Phone(device);
  const { screen } = phone;
  try {
    phone.start(bundle);
    if (tab) await phone.until(`the tab "${tab}"`, () => screen.press(tab));
    await phone.until(`"${goal}"`, () => screen.texts().includes(goal));
    console.log(`${device.platform} starts, and says "${goal}"`);
  } finally {
    phone.stop();
  }
}

/** Jest runs the libraries whole. Only this runs what Metro's trimming leaves of them. */
export async function checkBoot(
  platform: Platform,
  file: string,
): Promise<void> {
  const bundle = new vm.Script(fs.readFileSync(file, 'utf8'), {
    filename: file,
  });
  await boot(
    bundle,
    { platform, values: new Map(), replies: {} },
    strings.accounts.welcome.guest,
  );
  await boot(
    bundle,
    membersPhone(platform),
    strings.map.banner.inside(GROUND.name),
    strings.common.tabs.Map,
  );
}
