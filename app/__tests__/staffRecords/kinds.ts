import { screen } from '@testing-library/react-native';
import {
  createCompetition,
  inDays,
} from '../../../testing/competitionFixtures';
import { createOffer } from '../../../testing/offerFixtures';
import { publishPdf } from '../../../testing/pdfFixtures';
import { network } from '../../__mocks__/device/network';
import { open, renderApp } from '../support/app';
import { staff } from '../support/server';

const TITLE = { name: 'title', label: 'Title' };
const NAME = { name: 'name', label: 'Name' };

/** `mine` is the field that the test types in, and `theirs` what a colleague changes meanwhile. */
export const kinds = {
  events: {
    noun: 'Event',
    create: (office) =>
      office.post('/events', {
        title: 'Assembly',
        category: 'meeting',
        starts_at: inDays(3),
        ends_at: inDays(4),
      }),
    mine: TITLE,
    theirs: {
      change: { category: 'season_date' },
      label: 'Category',
      words: 'Season date',
    },
  },
  contacts: {
    noun: 'Contact',
    create: (office) =>
      office.post('/contacts', {
        name: 'Wardens',
        group: 'other',
        phone_e164: '999000055',
      }),
    mine: NAME,
    theirs: {
      change: { sort: 7 },
      label: 'Position in its group (optional)',
      words: '7',
    },
  },
  news: {
    noun: 'News',
    create: (office) =>
      office.post('/news', { title: 'Hours', body: 'Mornings.' }),
    mine: TITLE,
    theirs: {
      change: { body: 'Evenings.' },
      label: 'Text',
      words: 'Evenings.',
    },
  },
  competitions: {
    noun: 'Competition',
    create: (office) => createCompetition(office),
    mine: TITLE,
    theirs: { change: { status: 'closed' }, label: 'Status', words: 'Closed' },
  },
  offers: {
    noun: 'Offer',
    create: (office) => createOffer(office),
    mine: TITLE,
    theirs: {
      change: { valid_to: '2098-03-09' },
      label: 'Last day',
      words: '9 Mar 2098',
    },
  },
  sponsors: {
    noun: 'Sponsor',
    create: (office) =>
      office.post('/sponsors', {
        name: `Shop ${Math.random()}`,
        address: 'High Street',
      }),
    mine: NAME,
    theirs: { change: { address: null }, label: 'Address', words: 'Nothing' },
  },
  documents: {
    noun: 'Document',
    create: (office) => publishPdf(office, ['One a day']),
    mine: TITLE,
    theirs: { change: { withdrawn: true }, label: 'Withdrawn', words: 'Yes' },
  },
};

/** Opens a new record of this kind in its editor. `meanwhile` runs while the list is open. */
export async function edit(kind: keyof typeof kinds, meanwhile?) {
  const { noun, create, mine } = kinds[kind];
  const office = await staff();
  const { id } = await create(office);
  const path = `/${kind}/${id}`;
  await renderApp({ as: office });
  await open(`Staff${noun}${kind === 'news' ? '' : 's'}`);
  await meanwhile?.(office, path);
  await open(`${noun}Editor`, { id });
  await screen.findByLabelText(mine.label);
  return { office, path, stored: () => office.get(`/staff${path}`) };
}

export function loseReplies(count = Infinity) {
  let left = count;
  network.intercept = ({ method }) =>
    method !== 'GET' && left-- > 0 ? 'lose_reply' : undefined;
}
