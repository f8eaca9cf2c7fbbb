/** The entry point supplies the time picker, because the native control has no browser form. */
export interface TimePickerProps {
  /** "HH:mm". */
  time: string;
  onChangeTime: (time: string) => void;
}
