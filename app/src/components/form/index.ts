export { ChipsField, SelectField, SwitchField } from './choiceFields';
export { DateField, DateTimeField, DayInput } from './dateFields';
export { FieldFrame, PickerBox } from './FieldFrame';
export { Form, type Removal } from './Form';
export { Select } from './Select';
export { SubmitButton } from './SubmitButton';
export { SwitchRow } from './SwitchRow';
export {
  codeKeyboard,
  LabelledInput,
  LinesField,
  NumberField,
  TextField,
} from './TextField';
export { useLeaveGuard } from './useLeaveGuard';
export { REFUSED, useSubmit } from './useSubmit';
export { useZodForm, type FieldProps, type ZodForm } from './useZodForm';
