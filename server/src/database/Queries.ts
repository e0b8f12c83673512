import sql, { type Sql } from 'sql-template-tag';
import { refusal } from '../errors/ApiError';
import { RawJson } from './RawJson';
import type { Row } from './Batch';

/**
 * Dates arrive as `YYYY-MM-DD`, instants as ISO text and counts as numbers, on both engines.
 */
export class Queries {
  /** Runs statements in order, in one round trip, and gives the rows of each. */
  constructor(readonly batch: (statements: Sql[]) => Promise<Row[][]>) {}

  /** The rows of the last statement. */
  async rows<T = Row>(...statements: Sql[]): Promise<T[]> {
    return (await this.batch(statements)).at(-1) as T[];
  }

  async maybe<T = Row>(...statements: Sql[]): Promise<T | undefined> {
    return (await this.rows<T>(...statements))[0];
  }

  /** Answers 404 when the last statement gives no row. */
  async one<T = Row>(...statements: Sql[]): Promise<T> {
    const [row] = await this.rows<T>(...statements);
    if (row === undefined) throw refusal('not_found');
    return row;
  }

  /** The last statement's row as JSON built by the database, to be passed through; or 404. */
  async json(...statements: Sql[]): Promise<RawJson> {
    const { text } = await this.one<{ text: string }>(
      ...statements.slice(0, -1),
      sql`with answer as (${statements.at(-1)})
        select row_to_json(answer)::text as text from answer`,
    );
    return new RawJson(text);
  }
}

export interface Session extends Queries {
  /**
   * For a busy route's statements that take milliseconds at most. Other requests' may share their
   * connection and wait behind them, though each commits or fails alone.
   */
  brief: Queries;
  /** Use only `tx` inside `work`: the embedded database has a single connection. */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
}
