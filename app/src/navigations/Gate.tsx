import type { ReactElement } from 'react';
import { useSession } from '../context';
import { usePreference } from '../hooks/data/usePreference';
import { welcomeSeen } from '../screens/accounts/WelcomeScreen';
import { Navigation } from '.';

/** Waits for the device's stored state, never for the network, and lets guests in. */
export function Gate(): ReactElement | null {
  const { profile } = useSession();
  const [seen, , read] = usePreference(welcomeSeen);
  return read ? <Navigation firstRun={!seen && profile === null} /> : null;
}
