import { type Incident } from '@hunting/core/incidents';
import { serverWords } from '../words';

export interface Message {
  subject: string;
  text: string;
}

const paragraphs = (...parts: string[]): string => `${parts.join('\n\n')}\n`;

export function signInCodeMessage(
  federation: string,
  code: string,
  minutes: number,
): Message {
  const words = serverWords.mail.signInCode;
  return {
    subject: words.subject(federation),
    text: paragraphs(words.code(code), words.terms(minutes)),
  };
}

/** No position, description or name: mail travels and is kept outside the server. */
type NewIncident = Pick<Incident, 'id' | 'reference' | 'category'>;

const caseLink = (publicUrl: string, { id }: NewIncident): string =>
  `${publicUrl}/app/more/incident-case?id=${id}`;

function oneIncident(incident: NewIncident, publicUrl: string): Message {
  const words = serverWords.mail.newIncident;
  return {
    subject: words.subject(incident.reference),
    text: paragraphs(
      words.category(serverWords.shared.incidentCategory[incident.category]),
      `${words.read}\n${caseLink(publicUrl, incident)}`,
    ),
  };
}

function severalIncidents(all: NewIncident[], publicUrl: string): Message {
  const words = serverWords.mail.newIncidents;
  const entry = (incident: NewIncident): string =>
    `${words.entry(incident.reference, serverWords.shared.incidentCategory[incident.category])}\n${caseLink(publicUrl, incident)}`;
  const section = (heading: string, incidents: NewIncident[]): string[] =>
    incidents.length > 0 ? [heading, ...incidents.map(entry)] : [];
  const fires = all.filter(({ category }) => category === 'fire_risk');
  const others = all.filter(({ category }) => category !== 'fire_risk');
  return fires.length > 0
    ? {
        subject: words.subjectWithFires(fires.length, all.length),
        text: paragraphs(
          ...section(words.fires, fires),
          ...section(words.others, others),
        ),
      }
    : {
        subject: words.subject(all.length),
        text: paragraphs(...section(words.read, all)),
      };
}

/** What `mail_outbox` can hold: each kind, with the facts of its rows, oldest first. */
export interface WaitingMail {
  kind: 'new_incident';
  facts: [NewIncident, ...NewIncident[]];
}

export function waitingMessage(
  { kind, facts }: WaitingMail,
  publicUrl: string,
): Message {
  switch (kind) {
    case 'new_incident':
      return facts.length === 1
        ? oneIncident(facts[0], publicUrl)
        : severalIncidents(facts, publicUrl);
  }
}
