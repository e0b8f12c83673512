export { ConflictCard } from './ConflictCard';
export { choicesOf, FieldControl, withFile, type EditorField } from './fields';
export { RecordEditor } from './RecordEditor';
export { useCurrentRecord } from './useCurrentRecord';
export { useRecordForm } from './useRecordForm';
