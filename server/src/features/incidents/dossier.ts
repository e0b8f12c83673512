import { formatInstant } from '@hunting/core/dates';
import { formatCoordinates } from '@hunting/core/geometry';
import { type IncidentCase } from '@hunting/core/incidents';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { serverWords } from '../../words';

const { dossier: words, headings, language, shared } = serverWords;

export interface Dossier {
  incident: IncidentCase;
  /** `jpeg` is null when the file store has lost it. */
  photos: { jpeg: Uint8Array | null; sha256: string }[];
  withReporter: boolean;
  federationName: string;
  timeZone: string;
}

type Fact = [label: string, value: string];

const INDIGO = '#1D1283';
const TEXT = '#222222';
const MUTED = '#5C5C6B';
const RULE = '#DDDDDD';
const MARGIN = 54;
const LABEL_WIDTH = 135;
const PHOTO_HEIGHT = 300;

// The fonts built into PDF cover Western Europe only.
const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

/** The font draws a tab as an empty box. */
const printable = (text: string): string =>
  text.normalize().replaceAll('\t', ' ');

/** One incident as a PDF for the authorities. Internal notes are never in it. */
export async function printDossier(dossier: Dossier): Promise<Buffer> {
  const { incident, federationName, timeZone } = dossier;
  const title = words.title(incident.reference);
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: language,
    font: fontFile('DejaVuSans'),
    info: { Title: title, Author: federationName },
  });
  pdf.registerFont('plain', fontFile('DejaVuSans'));
  pdf.registerFont('bold', fontFile('DejaVuSans-Bold'));

  pdf.font('plain').fontSize(11).fillColor(MUTED).text(federationName);
  pdf.font('bold').fontSize(22).fillColor(INDIGO).text(title);
  printFacts(pdf, words.facts, facts(dossier));
  printHeading(pdf, headings.description);
  pdf.text(printable(incident.description), { lineGap: 2 });
  printFacts(pdf, words.reporter, reporter(dossier));
  printFacts(pdf, words.timeline, timeline(dossier));
  printPhotos(pdf, dossier);
  printFooters(
    pdf,
    `${incident.reference} · ${words.printed(formatInstant(timeZone, Date.now()), timeZone)}`,
  );
  pdf.end();
  return buffer(pdf);
}

function facts({ incident, photos, timeZone }: Dossier): Fact[] {
  const { accuracy_m, photos_pending } = incident;
  return [
    [headings.category, shared.incidentCategory[incident.category]],
    [headings.status, shared.incidentStatus[incident.status]],
    [headings.seen, formatInstant(timeZone, incident.seen_at)],
    [headings.received, formatInstant(timeZone, incident.created_at)],
    [words.ground, incident.ground_name ?? words.noGround],
    [words.position, `${formatCoordinates(incident)} (WGS 84)`],
    ['UTM', formatCoordinates(incident, 'utm')],
    [
      words.accuracy,
      accuracy_m === null
        ? words.notMeasured
        : words.measured(Math.round(accuracy_m)),
    ],
    [
      headings.photos,
      photos_pending > 0
        ? words.photosPending(photos.length, photos_pending)
        : String(photos.length),
    ],
  ];
}

function reporter({ incident, withReporter }: Dossier): Fact[] {
  if (!withReporter) return [[words.identity, words.withheld]];
  if (!incident.reporter) return [[words.identity, words.accountDeleted]];
  return [
    [headings.name, incident.reporter.full_name ?? ''],
    [headings.licenceNumber, incident.reporter.licence_number ?? ''],
    [headings.email, incident.reporter.email],
  ];
}

function timeline({ incident, timeZone }: Dossier): Fact[] {
  const steps = incident.history
    .filter(({ status, staff_note }) => status ?? staff_note)
    .map(({ at, status, staff_note }): Fact => {
      const lines = [
        status && shared.incidentStatus[status],
        staff_note && `${headings.staffNote}: ${staff_note}`,
      ];
      return [formatInstant(timeZone, at), lines.filter(Boolean).join('\n')];
    });
  return [
    [formatInstant(timeZone, incident.created_at), headings.received],
    ...steps,
  ];
}

function keepTogether(pdf: PDFKit.PDFDocument, height: number): void {
  if (pdf.y + height > pdf.page.height - MARGIN) pdf.addPage();
}

function printHeading(pdf: PDFKit.PDFDocument, text: string, room = 40): void {
  pdf.y += 16;
  keepTogether(pdf, 30 + room);
  pdf.font('bold').fontSize(13).fillColor(INDIGO).text(text, MARGIN);
  pdf
    .moveTo(MARGIN, pdf.y + 3)
    .lineTo(pdf.page.width - MARGIN, pdf.y + 3)
    .stroke(RULE);
  pdf.y += 10;
  pdf.font('plain').fontSize(10).fillColor(TEXT);
}

function printFacts(
  pdf: PDFKit.PDFDocument,
  heading: string,
  rows: Fact[],
): void {
  printHeading(pdf, heading);
  for (const [label, value] of rows) {
    keepTogether(pdf, 28);
    const top = pdf.y;
    pdf.fillColor(MUTED).text(label, MARGIN, top);
    pdf
      .fillColor(TEXT)
      .text(printable(value) || ' ', MARGIN + LABEL_WIDTH, top, {
        lineGap: 2,
      });
    pdf.y += 3;
  }
}

function printPhotos(pdf: PDFKit.PDFDocument, { photos }: Dossier): void {
  if (photos.length === 0) return;
  const block = PHOTO_HEIGHT + 40;
  printHeading(pdf, headings.photos, block);
  photos.forEach(({ jpeg, sha256 }, index) => {
    keepTogether(pdf, block);
    const top = pdf.y;
    if (jpeg) {
      pdf.image(Buffer.from(jpeg), MARGIN, top, {
        fit: [pdf.page.width - 2 * MARGIN, PHOTO_HEIGHT],
        valign: 'bottom',
      });
    } else pdf.text(words.photoMissing, MARGIN);
    pdf
      .font('bold')
      .fontSize(9)
      .text(
        words.photo(index + 1, photos.length),
        MARGIN,
        top + PHOTO_HEIGHT + 5,
      );
    pdf.font('plain').text(`SHA-256 ${sha256}`);
    pdf.y = top + block;
  });
}

function printFooters(pdf: PDFKit.PDFDocument, text: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    // Text inside the bottom margin would otherwise start a new page.
    pdf.page.margins.bottom = 0;
    const top = pdf.page.height - MARGIN + 16;
    pdf.font('plain').fontSize(8).fillColor(MUTED).text(text, MARGIN, top);
    pdf.text(words.page(page + 1, count), MARGIN, top, { align: 'right' });
  }
}
