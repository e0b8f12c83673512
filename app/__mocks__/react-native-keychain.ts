import { keychain } from './device/keychain';

type Options = { service: string };

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

function entries() {
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.entries;
}

export async function getGenericPassword({ service }: Options) {
  return entries().get(service) ?? false;
}

export async function setGenericPassword(
  username: string,
  password: string,
  { service }: Options,
) {
  entries().set(service, { username, password });
  return { service, storage: 'keychain' };
}

export async function resetGenericPassword({ service }: Options) {
  entries().delete(service);
  return true;
}
