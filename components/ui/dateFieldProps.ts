import type { Day } from '@/lib/rules/days';
import type { LabelledProps } from './Field';

export interface DateFieldProps extends LabelledProps {
  /** Empty when no day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  max?: Day;
  testID?: string;
}
