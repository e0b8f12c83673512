import pg from 'pg';
import type { Sql } from 'sql-template-tag';

export type Row = Record<string, unknown>;

type Parser = (text: string) => unknown;
type TypeId = Parameters<typeof pg.types.getTypeParser>[0];

const { builtins } = pg.types;
const parseInstant = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const parsers = new Map<number, Parser>([
  [builtins.DATE, String],
  [builtins.INT8, Number],
  [builtins.NUMERIC, Number],
  [builtins.TIMESTAMPTZ, (text) => new Date(parseInstant(text)).toJSON()],
]);

/** Turns arrays, objects and dates into parameters. `pg` exports it without a type. */
const { prepareValue } = (
  pg as unknown as { utils: { prepareValue(value: unknown): unknown } }
).utils;

const MOST_PREPARED = 1000;
const names = new Map<string, string>();
const preparedOn = new WeakMap<pg.Connection, Set<string>>();

/** Past the cap a statement is unnamed, so that rare shapes cannot grow without end. */
function nameOf(text: string): string {
  if (!names.has(text) && names.size < MOST_PREPARED) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text) ?? '';
}

/**
 * Prepared statements sent in one write and closed by one Sync, which makes them one
 * round trip and one transaction. `pg` calls the `handle…` methods as replies arrive.
 */
export class Batch implements pg.Submittable {
  private readonly results: Row[][] = [];
  private readonly sentNames: string[] = [];
  private prepared = new Set<string>();
  private isSent = false;
  private rows: Row[] = [];
  private columns: { name: string; parse: Parser }[] = [];

  constructor(
    private readonly statements: Sql[],
    private readonly resolve: (results: Row[][]) => void,
    private readonly reject: (error: Error) => void,
  ) {}

  submit(connection: pg.Connection): void {
    // It has already gone, in the write of a batch ahead of it.
    if (this.isSent) return;
    this.isSent = true;
    this.prepared = preparedOn.get(connection) ?? this.prepared;
    preparedOn.set(connection, this.prepared);
    connection.stream.cork();
    for (const { text, values } of this.statements) {
      const name = nameOf(text);
      this.sentNames.push(name);
      if (name === '' || !this.prepared.has(name)) {
        // A batch that failed may have left it parsed.
        connection.close({ type: 'S', name }, true);
        connection.parse({ name, text, types: [] }, true);
      }
      connection.bind(
        { statement: name, values: values.map(prepareValue) as string[] },
        true,
      );
      connection.describe({ type: 'P' }, true);
      connection.execute({}, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.columns = fields.map(({ name, dataTypeID }) => ({
      name,
      parse:
        parsers.get(dataTypeID) ?? pg.types.getTypeParser(dataTypeID as TypeId),
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const row: Row = {};
    this.columns.forEach(({ name, parse }, index) => {
      const text = fields[index] ?? null;
      row[name] = text === null ? null : parse(text);
    });
    this.rows.push(row);
  }

  handleCommandComplete(): void {
    this.prepared.add(this.sentNames[this.results.length] ?? '');
    this.results.push(this.rows);
    this.rows = [];
  }

  handleReadyForQuery(): void {
    this.resolve(this.results);
  }

  handleError(error: Error): void {
    this.reject(error);
  }
}

/** The connection is lost or is being closed, so nothing more can run on it. */
export function endsConnection(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && /^(08|57P)/.test(error.code ?? '')
  );
}

export interface Order {
  statements: Sql[];
  resolve(results: Row[][]): void;
  reject(error: Error): void;
}

/**
 * Several batches in one write. Each has its own Sync, and so commits or fails alone. Rejects, and
 * leaves the unanswered ones to its caller, only when the connection fails.
 */
export function runTogether(client: pg.Client, orders: Order[]): Promise<void> {
  return new Promise((done, fail) => {
    // `pg` gives replies to one query at a time, and must have the next before it reads on.
    const listenTo = (at: number): void =>
      at < batches.length ? void client.query(batches[at]!) : done();
    const batches = orders.map(
      ({ statements, resolve, reject }, at) =>
        new Batch(
          statements,
          (results) => (resolve(results), listenTo(at + 1)),
          (error) => {
            if (!(error instanceof pg.DatabaseError) || endsConnection(error))
              return fail(error);
            reject(error);
            listenTo(at + 1);
          },
        ),
    );
    const { connection } = client;
    connection.stream.cork();
    batches.forEach((batch) => batch.submit(connection));
    connection.stream.uncork();
    listenTo(0);
  });
}

export function runBatch(
  client: pg.Client,
  statements: Sql[],
): Promise<Row[][]> {
  return new Promise((resolve, reject) => {
    client.query(new Batch(statements, resolve, reject));
  });
}
