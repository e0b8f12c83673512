import { type Catalogue, en as shared } from '@hunting/core/words';
import { cells, dossier, fileNames, headings } from './en/exports';
import { mail } from './en/mail';
import { passPage } from './en/passPage';

const en = {
  language: 'en',
  shared: shared as Catalogue,
  cells,
  dossier,
  fileNames,
  headings,
  mail,
  passPage,
  /** Names for what has none in an imported file. */
  unnamed: {
    column: (letters: string): string => `Column ${letters}`,
    feature: (number: number): string => `Feature ${number}`,
    ground: (number: number): string => `Ground ${number}`,
    item: (number: number): string => `Item ${number}`,
    row: (number: number, sheet: string | null): string =>
      sheet === null ? `Row ${number}` : `${sheet}, row ${number}`,
    sheet: (name: string | null): string =>
      name === null ? 'Every row' : `Sheet ${name}`,
    waypoint: (number: number): string => `Waypoint ${number}`,
  },
};

/** What only the server says, which no phone's bundle holds. */
export const serverWords: typeof en = en;
