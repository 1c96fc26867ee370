import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** A month calendar for `date`, wheels for `time`. Both are drawn in place, inside a sheet. */
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange(value: string): void;
  label: string;
  scheme: 'light' | 'dark';
  accentColor: string;
}

export interface PdfViewProps {
  /** The view fills its parent with this file's pages. */
  path: string;
  onLoad(pageCount: number): void;
  onError(reason: 'locked' | 'unreadable'): void;
}

export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
