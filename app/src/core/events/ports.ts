import type { Language } from '@bahane/domain';
import type { ComponentType, ReactNode } from 'react';

export interface DateTimeInputProps {
  label: string;
  /** The part of `value` that it changes, as İstanbul's calendar or clock shows it. */
  mode: 'date' | 'time';
  value: number;
  /** Days before this one cannot be picked. */
  earliest: number;
  language: Language;
  onChange: (value: number) => void;
  /** The field as the app draws it, for a platform whose picker brings no field of its own. */
  children: ReactNode;
}

declare module '../runtime/ports' {
  interface Ports {
    DateTimeInput: ComponentType<DateTimeInputProps>;
  }
}
