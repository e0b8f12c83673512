import { pageOf } from '@hunting/core/api';
import { csvFormatSchema } from '@hunting/core/federation';
import { monthlyUsesSchema, type MonthlyUses } from '@hunting/core/offers';
import { CSV_CONTENT_TYPE, type CsvColumns, csvFile } from '../../csv';
import { type Queries, raw, sql, type Sql } from '../../database';
import { attachAs, route, type Route } from '../../http';
import { serverWords } from '../../words';

const { fileNames, headings } = serverWords;

interface ReportLine extends MonthlyUses {
  sponsor_name: string;
  title: string;
}

/** Every month in which the offers have run, those with no uses included. */
function reportLines(db: Queries, whichOffers: Sql): Promise<ReportLine[]> {
  return db.rows<ReportLine>(sql`
    select sponsors.name as sponsor_name, title, to_char(months.month, 'YYYY-MM') as month,
      coalesce(uses, 0) as uses
    from offers join sponsors on sponsors.id = sponsor_id
    cross join lateral (
      select date_trunc('month', day)::date as month
      from (select greatest(valid_from, app.day_of(created_at)) as first_day,
          least(valid_to, app.day_of(withdrawn_at), app.today()) as last_day) run,
        generate_series(date_trunc('month', first_day), last_day, '1 month') day
      where first_day <= last_day
      union select month from offer_use_totals where offer_id = offers.id
    ) months
    left join offer_use_totals total on total.offer_id = offers.id and total.month = months.month
    where ${whichOffers}
    order by valid_from, title, offers.id, months.month`);
}

const reportColumns: CsvColumns<ReportLine> = {
  [headings.sponsor]: (line) => line.sponsor_name,
  [headings.offer]: (line) => line.title,
  [headings.month]: (line) => line.month,
  [headings.uses]: (line) => line.uses,
};

/** The report of an offer or of a sponsor, in a file that is named after it. */
function reportRoute(
  table: 'offers' | 'sponsors',
  { nameColumn, summary }: { nameColumn: string; summary: string },
): Route {
  return route({
    method: 'GET',
    url: `/staff/${table}/:id/uses.csv`,
    access: 'staff',
    summary,
    query: csvFormatSchema,
    response: CSV_CONTENT_TYPE,
    async handler({ db, params: { id }, query, reply }) {
      const { name } = await db.one<{ name: string }>(
        sql`select ${raw(nameColumn)} as name from ${raw(table)} where id = ${id}`,
      );
      attachAs(reply, `${fileNames.uses} - ${name}.csv`);
      const lines = await reportLines(db, sql`${raw(table)}.id = ${id}`);
      return csvFile(reportColumns, lines, query);
    },
  });
}

export const figureRoutes = [
  route({
    method: 'GET',
    url: '/staff/offers/:id/uses',
    access: 'staff',
    summary: "An offer's recorded uses per month",
    response: pageOf(monthlyUsesSchema),
    async handler({ db, params: { id } }) {
      await db.one(sql`select from offers where id = ${id}`);
      const lines = await reportLines(db, sql`offers.id = ${id}`);
      return {
        items: lines.map(({ month, uses }) => ({ month, uses })),
        next: null,
      };
    },
  }),
  reportRoute('offers', {
    nameColumn: 'title',
    summary: "An offer's recorded uses per month, to send to its sponsor",
  }),
  reportRoute('sponsors', {
    nameColumn: 'name',
    summary: "The recorded uses per month of all a sponsor's offers",
  }),
];
