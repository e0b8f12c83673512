import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { polygon, square } from '../../testing/mapFixtures';
import { serverForFile } from './support/testServer';

const server = serverForFile();
const here = { lat: 42.8, lon: -1.45 };

describe.each([
  ['markers', { ...here, type: 'feeder', name: 'Oak' }],
  ['grounds', { name: 'Wood', boundary: polygon(square(1, 42, 0.01)) }],
  ['incidents', { ...here, category: 'other', description: 'A wire snare' }],
])('a DELETE and an empty PUT with one key, on %s', (kind, fields) => {
  async function race(...methods) {
    const member = await server.create('member');
    const { id } = await member.post(`/${kind}`, fields);
    const headers = { 'idempotency-key': randomUUID() };
    const statuses = [];
    for (const method of methods) {
      const body = method === 'PUT' ? {} : undefined;
      const reply = await member.send(method, `/${kind}/${id}`, body, {
        headers,
      });
      statuses.push(reply.status);
    }
    const rows = await member.list(`/${kind}`);
    return { statuses, stays: rows.some((row) => row.id === id) };
  }

  test('the record stays, and can be edited, when the PUT comes first', async () => {
    expect(await race('PUT', 'DELETE', 'PUT')).toEqual({
      statuses: [200, 200, 200],
      stays: true,
    });
  });

  test('the PUT is told when the DELETE came first', async () => {
    expect(await race('DELETE', 'DELETE', 'PUT')).toEqual({
      statuses: [200, 200, 410],
      stays: false,
    });
  });
});
