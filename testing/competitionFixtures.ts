import { randomUUID } from 'node:crypto';
import type { Client } from './client';

export const inDays = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString();

export function competitionInput(fields: object = {}) {
  return {
    title: `Cup ${randomUUID().slice(0, 6)}`,
    modality: 'Clay shooting',
    venue: 'North range',
    date: inDays(10).slice(0, 10),
    capacity: 1,
    categories: ['Senior', 'Junior'],
    registration_opens_at: inDays(-5),
    registration_closes_at: inDays(5),
    status: 'open',
    ...fields,
  };
}

export const createCompetition = (staff: Client, fields?: object) =>
  staff.post('/competitions', competitionInput(fields));

export const registerFor = (
  member: Client,
  { id }: { id: string },
  category = 'Senior',
) => member.post(`/competitions/${id}/register`, { category });
