import type { Access } from '@hunting/core/api';
import type pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { UnavailableError } from '../errors/ApiError';
import { endsConnection, type Row, runBatch } from './Batch';
import type { Engine } from './poolEngine';
import { Queries, type Session } from './Queries';
import { SharedWrites } from './SharedWrites';

/** Decides when a session's next use of a connection may run, or refuses it. */
export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

const atOnce: InTurn = (work) => work();

export class Database {
  /** The owner of the tables, past every policy: for sign-in, jobs and seeds. */
  readonly system: Session;
  private readonly configured = new WeakSet<pg.Client>();
  private readonly sharedWrites = new SharedWrites(this);

  constructor(
    private readonly engine: Engine,
    private readonly timeZone: string,
  ) {
    this.system = this.asOwner(atOnce);
  }

  /** How many queries can run at the same time. */
  get connections(): number {
    return this.engine.pool.options.max;
  }

  asOwner(inTurn: InTurn): Session {
    return this.session([], inTurn);
  }

  /**
   * The one "run as this caller" step. It travels with the query that it guards, and refuses
   * with 401 or 403 before that query runs.
   */
  asCaller(
    tokenHash: string | null,
    access: Access,
    inTurn = atOnce,
    onAdmitted?: () => void,
  ): Session {
    return this.session(
      [sql`select app.enter(${tokenHash}, ${access})`],
      inTurn,
      onAdmitted,
    );
  }

  async withConnection<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
    const client = await this.engine.pool.connect().catch((cause: unknown) => {
      throw new UnavailableError('database', cause);
    });
    let broken = false;
    try {
      if (!this.configured.has(client)) await this.configure(client);
      return await work(client);
    } catch (error) {
      broken = endsConnection(error);
      throw broken || this.engine.hasLost(client)
        ? new UnavailableError('database', error)
        : error;
    } finally {
      client.release(broken);
    }
  }

  private async configure(client: pg.Client): Promise<void> {
    await runBatch(client, [
      sql`select set_config('app.time_zone', ${this.timeZone}, false),
        set_config('timezone', 'UTC', false), set_config('datestyle', 'ISO', false),
        set_config('search_path', 'public', false), set_config('jit', 'off', false)`,
    ]);
    this.configured.add(client);
  }

  private session(
    opening: Sql[],
    inTurn: InTurn,
    onOpened?: () => void,
  ): Session {
    const connected: Database['withConnection'] = (work) =>
      inTurn(() => this.withConnection(work));
    const queriesBy = (send: (batch: Sql[]) => Promise<Row[][]>): Queries =>
      new Queries(async (statements) => {
        const results = await send([...opening, ...statements]);
        onOpened?.();
        return results.slice(opening.length);
      });
    const queries = queriesBy((batch) =>
      connected((client) => runBatch(client, batch)),
    );
    // The embedded database has no socket, and so nothing to save.
    const brief =
      this.connections > 1
        ? queriesBy((batch) => this.sharedWrites.run(batch, inTurn))
        : queries;
    const transaction: Session['transaction'] = (work) =>
      connected(async (client) => {
        try {
          await runBatch(client, [sql`begin`, ...opening]);
          onOpened?.();
          const result = await work(
            new Queries((statements) => runBatch(client, statements)),
          );
          // A transaction that swallowed an error fails here; `commit` alone would roll back in silence.
          await runBatch(client, [sql`select`, sql`commit`]);
          return result;
        } catch (error) {
          await client.query('rollback');
          throw error;
        }
      });
    return Object.assign(queries, { transaction, brief });
  }
}
