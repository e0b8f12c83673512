import { type Catalogue, en, english } from '../src/words';

// The type check fails if any of these compiles.

// @ts-expect-error An unknown key.
english('rule.unknown');
// @ts-expect-error No parameters.
english('error.same_file');
// @ts-expect-error A wrong parameter.
english('error.same_file', { edition: 2 });
// @ts-expect-error A language that lacks a key.
export const lacksKey: Catalogue['number'] = {};
// @ts-expect-error A wording that lacks its slot.
export const lacksSlot: Catalogue['error']['same_file'] = en.error.busy;
