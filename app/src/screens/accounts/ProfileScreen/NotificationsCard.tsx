import type { Profile, ProfileChanges } from '@hunting/core/accounts';
import { useState, type ReactElement } from 'react';
import { changeProfile } from '../../../api/resources/accounts';
import { SwitchRow } from '../../../components/form';
import { Card } from '../../../components/ui';
import { useSession } from '../../../context';
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';

const { notifications, toggles } = strings.accounts.profile;

function Toggle({
  name,
  saved,
}: {
  name: keyof ProfileChanges;
  saved: boolean;
}): ReactElement {
  const { setProfile } = useSession();
  const [wanted, setWanted] = useState(saved);
  const { run, running } = useAction(
    strings.common.notSaved,
    async (value: boolean) => {
      setWanted(value);
      setProfile(await changeProfile({ [name]: value }));
    },
  );
  return (
    <SwitchRow
      label={toggles[name]}
      value={running ? wanted : saved}
      onChange={(value) => running || run(value)}
    />
  );
}

export function NotificationsCard({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  return (
    <Card title={notifications}>
      {(Object.keys(toggles) as (keyof typeof toggles)[]).map((name) => (
        <Toggle key={name} name={name} saved={profile[name]} />
      ))}
    </Card>
  );
}
