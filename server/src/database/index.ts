export { default as sql, empty, join, raw, Sql } from 'sql-template-tag';
export { Database, type InTurn } from './Database';
export { openEngine } from './engine';
export type { Engine } from './poolEngine';
export { insertValues, setColumns } from './columns';
export { fail } from './fail';
export { migrate } from './migrate';
export { Queries, type Session } from './Queries';
