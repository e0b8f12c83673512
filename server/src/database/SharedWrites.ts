import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { Sql } from 'sql-template-tag';
import { type Order, type Row, runTogether } from './Batch';
import type { Database, InTurn } from './Database';

/** They run one after another, so the last waits for the others' commits. */
const MOST_TOGETHER = 4;

/**
 * Sends the batches that are ready in one turn of the event loop in one write, on one connection.
 * Each waits for its own turn, but only the first keeps it, as the turn stands for the connection.
 */
export class SharedWrites {
  private gathering?: Order[];

  constructor(private readonly database: Pick<Database, 'withConnection'>) {}

  run(statements: Sql[], inTurn: InTurn): Promise<Row[][]> {
    return new Promise((resolve, reject) => {
      inTurn(() => this.join({ statements, resolve, reject })).catch(reject);
    });
  }

  private async join(order: Order): Promise<void> {
    if (this.gathering && this.gathering.length < MOST_TOGETHER) {
      this.gathering.push(order);
      return;
    }
    const orders = [order];
    this.gathering = orders;
    await nextLoopTurn();
    if (this.gathering === orders) this.gathering = undefined;
    await this.database
      .withConnection((client) => runTogether(client, orders))
      // Those that were answered before the connection failed keep their answers.
      .catch((error: Error) => orders.forEach(({ reject }) => reject(error)));
  }
}
