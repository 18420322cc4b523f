import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** The props shared by every single-choice control. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
