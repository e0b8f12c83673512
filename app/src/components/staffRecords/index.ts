export type { EditorField } from './fields';
export { RecordEditor } from './RecordEditor';
export { withFile } from './withFile';
