export { ChipsField, SelectField, SwitchField } from './choiceFields';
export { DateField, DateTimeField } from './dateFields';
export { FieldFrame, PickerBox } from './FieldFrame';
export { Form, type Removal } from './Form';
export { ListEditor, type Editing } from './ListEditor';
export { Select } from './Select';
export { SubmitButton } from './SubmitButton';
export { SwitchRow } from './SwitchRow';
export {
  codeKeyboard,
  LabelledInput,
  NumberField,
  TextField,
} from './TextField';
export { useLeaveGuard } from './useLeaveGuard';
export { useSubmit } from './useSubmit';
export { useZodForm, type FieldProps, type ZodForm } from './useZodForm';
