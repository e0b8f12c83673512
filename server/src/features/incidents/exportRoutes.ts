import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { csvFormatSchema } from '@hunting/core/federation';
import {
  dossierQuerySchema,
  type IncidentCase,
  triageFilterSchema,
} from '@hunting/core/incidents';
import { CSV_CONTENT_TYPE } from '../../csv';
import { type Queries, sql } from '../../database';
import { nullIfMissing } from '../../files/FileStore';
import { attachAs, type Route, route } from '../../http';
import { ticketOf } from '../../http/ticketOf';
import type { Services } from '../../services';
import { serverWords } from '../../words';
import { runInWorker } from '../../workerPool';
import type { Dossier } from './dossier';
import { incidentsCsv, incidentsGeoJson } from './listExports';
import { incidentCase } from './queries';
import { type Identity, withoutIdentity } from './withoutIdentity';

function listExport(
  extension: string,
  contentType: string,
  write: typeof incidentsCsv,
  querySchema = triageFilterSchema,
): Route {
  return route({
    method: 'GET',
    url: `/staff/incidents.${extension}`,
    access: 'staff',
    summary:
      'Every incident that matches the filters, without internal notes, and with each reporter taken out of their texts',
    query: querySchema,
    response: contentType,
    async handler({ db, services, query, admit, reply }) {
      await admit();
      attachAs(reply, `${serverWords.fileNames.incidents}.${extension}`);
      return Readable.from(write(db, services, query), { objectMode: false });
    },
  });
}

/** The description and the notes may name the reporter too. */
async function caseWithoutReporter(
  db: Queries,
  services: Services,
  id: string,
): Promise<IncidentCase> {
  const { identity, ...incident } = await db.one<
    IncidentCase & { identity: Identity | null }
  >(sql`
    select *, (select identity from app.identities_of(array[incident.profile_id]))
    from (${incidentCase(id)}) incident`);
  return {
    ...incident,
    description: withoutIdentity(incident.description, identity, services),
    history: incident.history.map((step) => ({
      ...step,
      staff_note: withoutIdentity(step.staff_note, identity, services),
    })),
  };
}

export const exportRoutes = [
  listExport(
    'csv',
    CSV_CONTENT_TYPE,
    incidentsCsv,
    triageFilterSchema.extend(csvFormatSchema.shape),
  ),
  listExport('geojson', 'application/geo+json', incidentsGeoJson),
  route({
    method: 'GET',
    url: '/staff/incidents/:id/report.pdf',
    access: 'staff',
    summary: 'One incident as a PDF for the authorities',
    query: dossierQuerySchema,
    response: 'application/pdf',
    async handler({ db, params: { id }, query, reply, services, signal }) {
      const { files, settings } = services;
      const incident = query.reporter
        ? await db.one<IncidentCase>(incidentCase(id))
        : await caseWithoutReporter(db, services, id);
      const stored = await db.rows<{ key: string; sha256: string }>(sql`
        select file_key::text as key, sha256 from incident_photos where record_id = ${id} order by created_at, id`);
      const photos = await Promise.all(
        stored.map(async ({ key, sha256 }) => ({
          jpeg: await files.read(key).then(buffer, nullIfMissing),
          sha256,
        })),
      );
      const dossier: Dossier = {
        incident,
        photos,
        withReporter: query.reporter,
        federationName: settings.FEDERATION_NAME,
        timeZone: settings.FEDERATION_TIME_ZONE,
      };
      attachAs(
        reply,
        `${serverWords.fileNames.incident}-${incident.reference}.pdf`,
      );
      return runInWorker<Buffer>('printDossier', dossier, {
        seconds: 60,
        megabytes: 500,
        ticket: await ticketOf(db, signal),
      });
    },
  }),
];
