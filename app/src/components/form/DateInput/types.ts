export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
