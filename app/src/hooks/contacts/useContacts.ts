import { inDirectoryOrder, type Contact } from '@hunting/core/contacts';
import { useEffect, useMemo, useState } from 'react';
import { contactsList } from '../../api/resources/contacts';
import { canDial } from '../../helpers/contacts/dialler';
import { useCachedList, type CacheStatus } from '../data/useCached';

export function useContacts(): CacheStatus & { items: Contact[] } {
  const { items, ...status } = useCachedList(contactsList);
  return { ...status, items: useMemo(() => inDirectoryOrder(items), [items]) };
}

export function useCanDial(): boolean {
  const [able, setAble] = useState(false);
  useEffect(() => void canDial().then(setAble), []);
  return able;
}
