import { within, type Limit } from '@/rowing/limits';
import { METERS, REST, TIME, WHOLE, type Notation } from './notation';

export interface FieldSpec {
  label: string;
  notation: Notation;
  /** Follows the allowed range in a message. */
  unit?: string;
}

export const FIELD_NAMES = [
  'distance',
  'time',
  'split',
  'rate',
  'heartRate',
  'drag',
  'rest',
  'count',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export const FIELDS: Record<FieldName, FieldSpec> = {
  distance: { label: 'Distance', notation: METERS, unit: 'm' },
  time: { label: 'Time', notation: TIME },
  split: { label: 'Split', notation: TIME },
  rate: { label: 'Stroke rate', notation: WHOLE },
  heartRate: { label: 'Heart rate', notation: WHOLE },
  drag: { label: 'Drag factor', notation: WHOLE },
  rest: { label: 'Rest', notation: REST },
  count: { label: 'Reps', notation: WHOLE },
};

export interface Fault {
  message: string;
  /** Text that the rower probably meant. */
  suggestion?: string;
}

function rangeOf({ notation, unit }: FieldSpec, { min, max }: Limit): string {
  return `${notation.write(min)}–${notation.write(max)}${unit ? ` ${unit}` : ''}`;
}

export function rangeMessage(spec: FieldSpec, limit: Limit): string {
  return `${spec.label} must be ${rangeOf(spec, limit)}.`;
}

/** `700` and `145` are times typed without their tenths. */
export function withTenths(spec: FieldSpec, text: string, limit: Limit): string | undefined {
  if (spec.notation !== TIME || !/^\d+$/.test(text)) return undefined;
  const value = TIME.read(`${text}0`);
  return value !== null && within(value, limit) ? TIME.write(value) : undefined;
}

/** What is wrong with one field's text, if anything. An empty field has no fault. */
export function faultOf(spec: FieldSpec, text: string, limit: Limit): Fault | null {
  if (text === '') return null;
  const value = spec.notation.read(text);
  if (value !== null && within(value, limit)) return null;
  const message =
    value === null
      ? `${spec.label} must be ${spec.notation.example}, within ${rangeOf(spec, limit)}.`
      : rangeMessage(spec, limit);
  return { message, suggestion: withTenths(spec, text, limit) };
}
