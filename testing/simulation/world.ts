import type { Session } from '@hunting/core/accounts';
import type { SentRequest } from '../../app/__mocks__/device/network';
import type { RecordKind } from '../../app/src/reducers/uploads/types';
import type { Build } from './build';
import type { Stored } from './records';

/** What all runs share. */
export interface World {
  build: Build;
  url: string;
  photo: Uint8Array;
  staff: Session;
  /** Reports of earlier runs that staff took up, and that therefore cannot be deleted. */
  leftOver: Set<string>;
  /** Straight to the server, repeated until it answers. */
  call(
    request: Omit<SentRequest, 'url'>,
  ): Promise<{ status: number; data: unknown }>;
  serverIsUp(): Promise<unknown>;
  count(event: string, times?: number): void;
}

export function ask(
  world: World,
  { token }: Session,
  method: string,
  path: string,
  json?: object,
): ReturnType<World['call']> {
  return world.call({
    method,
    path,
    headers: {
      authorization: `Bearer ${token}`,
      ...(json && { 'content-type': 'application/json' }),
    },
    body: Buffer.from(json ? JSON.stringify(json) : ''),
  });
}

/** The account's own records of this run, as the server has them. */
export async function storedRecords(
  world: World,
  account: Session,
  kind: RecordKind,
): Promise<Stored[]> {
  const { data } = await ask(world, account, 'GET', `/${kind}`);
  return (data as { items: Stored[] }).items.filter(
    ({ id, owner_profile_id }) =>
      owner_profile_id !== null && !world.leftOver.has(id),
  );
}
