import {
  competitionInputSchema,
  competitionSchema,
  type Entrant,
  entrantSchema,
  registrationSchema,
} from '@hunting/core/competitions';
import { formatInstant } from '@hunting/core/dates';
import { csvFormatSchema } from '@hunting/core/federation';
import { CSV_CONTENT_TYPE, type CsvColumns, csvStream } from '../../csv';
import { sql } from '../../database';
import { attachAs, listRoute, ON_SCROLL, route } from '../../http';
import { recordRoutes } from '../../staffRecords';
import { serverWords } from '../../words';
import {
  allCompetitions,
  competitionById,
  entrantsOf,
  publishedCompetitions,
  registrationColumns,
} from './queries';

const { cells, fileNames, headings } = serverWords;

function entrantColumns(timeZone: string): CsvColumns<Entrant> {
  return {
    [headings.name]: (entrant) => entrant.full_name ?? cells.deletedAccount,
    [headings.licenceNumber]: (entrant) => entrant.licence_number,
    [headings.email]: (entrant) => entrant.email,
    [headings.category]: (entrant) => entrant.category,
    [headings.status]: (entrant) => cells.registration[entrant.status],
    [headings.registered]: (entrant) =>
      formatInstant(timeZone, entrant.created_at, 'YYYY-MM-DD HH:mm:ss'),
  };
}

export const staffRoutes = [
  ...recordRoutes({
    table: 'competitions',
    noun: 'a competition',
    input: competitionInputSchema,
    record: competitionSchema,
    select: allCompetitions,
    list: () => ({ orderBy: ['date', 'id'], descending: true, ...ON_SCROLL }),
    readers: {
      access: 'member',
      list: () => ({
        select: publishedCompetitions,
        orderBy: ['date', 'id'],
        trackedAs: ['competitions'],
      }),
    },
  }),
  listRoute({
    url: '/staff/competitions/:id/registrations',
    access: 'staff',
    summary:
      'The registration list: confirmed, waitlisted and cancelled, each in order of arrival',
    item: entrantSchema,
    list: ({ params: { id } }) => ({
      select: entrantsOf(id),
      orderBy: ['rank', 'arrival'],
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/competitions/:id/registrations.csv',
    access: 'staff',
    summary: 'The live registrations, for a spreadsheet',
    query: csvFormatSchema,
    response: CSV_CONTENT_TYPE,
    async handler({ db, params: { id }, query, reply, services }) {
      const { title } = await db.one<{ title: string }>(competitionById(id));
      const entrants = await db.rows<Entrant>(
        sql`${entrantsOf(id)} and r.status <> 'cancelled' order by rank, arrival`,
      );
      attachAs(reply, `${fileNames.registrations} - ${title}.csv`);
      const columns = entrantColumns(services.settings.FEDERATION_TIME_ZONE);
      return csvStream(columns, entrants, query);
    },
  }),
  route({
    method: 'DELETE',
    url: '/staff/registrations/:id',
    access: 'staff',
    summary: "Cancel a member's registration at any time, and tell them",
    response: registrationSchema,
    handler: ({ db, params: { id } }) =>
      db.json(
        sql`select ${registrationColumns} from app.cancel_registration(${id}, by_staff => true)`,
      ),
  }),
];
