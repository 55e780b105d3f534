import { FIGURE_FIELDS, figureOf, solve, type FigureField, type Figures } from '@/rowing/figures';
import { LIMITS, REP_LIMITS, within } from '@/rowing/limits';
import { remember } from '@/rowing/remember';
import { resultLimit } from '@/rowing/stretch';
import {
  faultOf,
  FIELD_NAMES,
  FIELDS,
  rangeMessage,
  withTenths,
  type Fault,
  type FieldName,
} from './fields';
import { textOf } from './typing';

type Texts = Partial<Record<FieldName, string>>;
export type Values = Partial<Record<FieldName, number | null>>;

/** The fields of a piece, of one rep, or of the set builder. */
export interface Row {
  key: string;
  texts: Texts;
  /** The values that the editor opened with, which no limit may refuse. */
  saved: Values;
  /** Last time's figures: shown in grey, never saved. */
  hints: Values;
}

/** Where one field is. */
export interface Place {
  row: string;
  field: FieldName;
}

export interface Problem extends Place, Fault {
  cause: 'typed' | 'calculated' | 'missing';
}

export const PIECE_ROW = 'piece';
export const SET_ROW = 'set';

export function emptyRow(key: string): Row {
  return { key, texts: {}, saved: {}, hints: {} };
}

export function valuesOf(figures: Figures): Values {
  return { distance: figures.distanceM, time: figures.timeTenths, split: figures.splitTenths };
}

/** A row that holds stored figures as they were entered. */
export function savedRow(key: string, figures: Figures, extras: Values): Row {
  const saved = { ...valuesOf(figures), ...extras };
  const typed = FIELD_NAMES.filter(
    (field) => !isFigureField(field) || figures.enteredFields.includes(field),
  );
  const row = { ...emptyRow(key), saved };
  return typed.reduce((filled, field) => withValue(filled, field, saved[field]), row);
}

export function isFigureField(field: FieldName): field is FigureField {
  return FIGURE_FIELDS.some((each) => each === field);
}

export const textIn = (row: Row, field: FieldName) => row.texts[field] ?? '';
export const valueIn = (row: Row, field: FieldName) =>
  FIELDS[field].notation.read(textIn(row, field));

export function withText(row: Row, field: FieldName, text: string): Row {
  return textIn(row, field) === text ? row : { ...row, texts: { ...row.texts, [field]: text } };
}

export function withValue(row: Row, field: FieldName, value: number | null | undefined): Row {
  return withText(row, field, textOf(FIELDS[field].notation, value));
}

export const enteredIn = remember((row: Row): FigureField[] =>
  FIGURE_FIELDS.filter((field) => textIn(row, field) !== ''),
);

/** Once two figures are entered, the third is calculated and read-only. */
export function calculatedIn(row: Row): FigureField | undefined {
  if (enteredIn(row).length !== 2) return undefined;
  return FIGURE_FIELDS.find((field) => textIn(row, field) === '');
}

export const needsValue = (row: Row) => enteredIn(row).length < 2;

function figuresIn(row: Row): Figures | null {
  return solve({
    distance: valueIn(row, 'distance'),
    time: valueIn(row, 'time'),
    split: valueIn(row, 'split'),
  });
}

const limitsOf = (row: Row) => (row.key === PIECE_ROW ? LIMITS : REP_LIMITS);

function typedFault(row: Row, field: FieldName): Fault | null {
  const fault = faultOf(FIELDS[field], textIn(row, field), limitsOf(row)[field]);
  if (!fault) return null;
  const value = valueIn(row, field);
  return value !== null && value === row.saved[field] ? null : fault;
}

export function soundValue(row: Row, field: FieldName): number | null {
  return typedFault(row, field) ? null : valueIn(row, field);
}

/** Writes a field out in full, unless it has a fault: then it stays as typed. */
export function tidied(row: Row, field: FieldName): Row {
  const value = soundValue(row, field);
  return value === null ? row : withValue(row, field, value);
}

export const typedProblems = remember((row: Row): Problem[] =>
  FIELD_NAMES.flatMap((field) => {
    const fault = typedFault(row, field);
    return fault ? [{ ...fault, row: row.key, field, cause: 'typed' as const }] : [];
  }),
);

/** The message for a figure that was worked out and lies outside its limits. */
export function calculatedFault(
  row: Row,
  figures: Figures,
  field: FigureField,
  label = FIELDS[field].label,
): string | null {
  const value = figureOf(figures, field);
  const limit = limitsOf(row)[field];
  if (within(value, limit) || value === row.saved[field]) return null;
  const spec = { ...FIELDS[field], label };
  return `${rangeMessage(spec, limit)} These figures give ${spec.notation.write(value)}.`;
}

/** `145` for 500 m is a sound time with an impossible split, and was meant as 1:45.0. */
function meantTime(row: Row): string | undefined {
  const meters = valueIn(row, 'distance');
  const digits = textIn(row, 'time').replace(/\D/g, '');
  return meters
    ? withTenths(FIELDS.time, digits, resultLimit({ kind: 'distance', value: meters }))
    : undefined;
}

function figureProblem(row: Row): Problem | null {
  const field = calculatedIn(row);
  if (!field) {
    const empty = FIGURE_FIELDS.find((each) => textIn(row, each) === '') ?? 'split';
    const message = 'Enter any two of distance, time and split.';
    return { row: row.key, field: empty, cause: 'missing', message };
  }
  const figures = figuresIn(row);
  const message = figures && calculatedFault(row, figures, field);
  return message
    ? { row: row.key, field, cause: 'calculated', message, suggestion: meantTime(row) }
    : null;
}

/** Everything that keeps a row of two-of-three figures from being saved. */
export const rowProblems = remember((row: Row): Problem[] => {
  const typed = typedProblems(row);
  const problem = typed.some(({ field }) => isFigureField(field)) ? null : figureProblem(row);
  return problem ? [problem, ...typed] : typed;
});

/** The row's figures once they are within their limits, for live summaries. */
export const soundFigures = remember((row: Row): Figures | null =>
  rowProblems(row).some(({ field }) => isFigureField(field)) ? null : figuresIn(row),
);
