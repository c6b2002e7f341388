/** A modal picker that is open while it is mounted. It shows UK time in any device time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  /** Android limits only the day, so callers still validate the result. */
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
