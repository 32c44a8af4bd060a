import { formatCount } from './formatting';

/** `subject` names the field, as in "the name". */
export function describeLengthLimit(
  subject: string,
  maxLength: number,
): string {
  return `Keep ${subject} to ${formatCount(maxLength)} characters or fewer.`;
}

export function describeIntegerRange(maxValue: number): string {
  return `Enter a whole number from 1 to ${formatCount(maxValue)}.`;
}
