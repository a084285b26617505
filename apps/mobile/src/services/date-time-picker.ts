export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm", according to `mode`. It has no time zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
