export { default as sql, empty, join, raw, Sql } from 'sql-template-tag';
export { Database } from './Database';
export { type Engine, openEngine } from './engine';
export { insertValues, setColumns } from './columns';
export { migrate } from './migrate';
export { Queries, type Session } from './Queries';
