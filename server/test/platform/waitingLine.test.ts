import { afterEach, expect, test, vi } from 'vitest';
import { WaitingLine } from '../../src/WaitingLine';

afterEach(() => void vi.useRealTimers());

/** A line whose one turn is taken until `open` is called. */
function blockedLine(rules = {}) {
  const line = new WaitingLine({
    atOnce: 1,
    mostWaiting: 10,
    longestWaitMs: 60_000,
    ...rules,
  });
  let open = () => {};
  void line.run(() => new Promise<void>((resolve) => (open = resolve)));
  const served: string[] = [];
  const join = (name: string, ticket = {}) =>
    line
      .run(async () => void served.push(name), ticket)
      .then(
        () => 'served',
        (error) => error.code ?? error,
      );
  return { line, open, served, join };
}

test('turns go by rank, then by arrival', async () => {
  const { open, served, join } = blockedLine();
  const all = [
    join('last', { rank: 3 }),
    join('second', { rank: 1 }),
    join('third', { rank: 1 }),
    join('first'),
  ];
  open();
  await Promise.all(all);
  expect(served).toEqual(['first', 'second', 'third', 'last']);
});

test('a wait that lasts too long is refused, and its work never runs', async () => {
  vi.useFakeTimers();
  const { open, served, join } = blockedLine({ longestWaitMs: 1000 });
  const early = join('early');
  vi.advanceTimersByTime(600);
  const late = join('late');
  vi.advanceTimersByTime(600);
  open();
  expect(await Promise.all([early, late])).toEqual(['busy', 'served']);
  expect(served).toEqual(['late']);
});

test('a full line refuses a newcomer, or one of a later rank in their place', async () => {
  const { open, join } = blockedLine({ mostWaiting: 2 });
  const all = [1, 2, 2, 0, 1].map((rank) => join('', { rank }));
  open();
  expect(await Promise.all(all)).toEqual([
    'served',
    'busy',
    'busy',
    'served',
    'busy',
  ]);
});

test('one owner holds only so many places, and has them back afterwards', async () => {
  const { open, join } = blockedLine({ mostEach: 1 });
  const all = ['a', 'a', 'b'].map((owner) => join('', { owner }));
  open();
  expect(await Promise.all(all)).toEqual(['served', 'busy', 'served']);
  expect(await join('', { owner: 'a' })).toBe('served');
});

test('whoever has left gets no turn', async () => {
  const { line, open, served, join } = blockedLine();
  const leaving = new AbortController();
  const waiter = join('waiter', { signal: leaving.signal });
  leaving.abort('left');
  expect(await waiter).toBe('left');
  expect(line.waiting).toBe(0);
  open();
  expect(await join('latecomer', { signal: leaving.signal })).toBe('left');
  await join('next');
  expect(served).toEqual(['next']);
});

test('work that fails passes its turn on', async () => {
  const { line, open, join } = blockedLine();
  const failing = line.run(() => Promise.reject(new Error('failed')));
  const next = join('next');
  open();
  await expect(failing).rejects.toThrow('failed');
  expect(await next).toBe('served');
});
