export { ConflictCard } from './ConflictCard';
export { FieldControl, type EditorField } from './fields';
export { RecordEditor } from './RecordEditor';
export { useCurrentRecord } from './useCurrentRecord';
export { useRecordForm } from './useRecordForm';
export { withFile } from './withFile';
