import { z } from "zod";
import type { ColumnDefinition } from "../../types/backup";

/** The year has four digits in every time zone, which the date formatters need. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(/^[1-8]/);

/** Returns the schema of JSON text whose value matches `valueSchema`. */
export function createJsonTextSchema(valueSchema: z.ZodType) {
  return z.string().refine((text) => {
    try {
      return valueSchema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  });
}

const SCHEMA_BY_SQL_TYPE = { TEXT: z.string(), INTEGER: z.int32(), REAL: z.number() };

/** A text column's name gives its format, so a new column is validated without an edit here. */
const TEXT_FORMATS = [
  { namePattern: /^at$|At$/, schema: instantSchema },
  { namePattern: /^date$|Date$|On$/, schema: z.iso.date() },
  { namePattern: /Time$/, schema: z.iso.time({ precision: -1 }) },
  { namePattern: /^id$|Id$/, schema: z.string().regex(/^\w[\w:.-]{0,99}$/) },
  { namePattern: /Ids$/, schema: createJsonTextSchema(z.array(z.string())) },
];

/** Returns the schema of the column's non-null values. */
export function getColumnSchema({ name, type }: ColumnDefinition): z.ZodType {
  const format = type === "TEXT" && TEXT_FORMATS.find(({ namePattern }) => namePattern.test(name));
  return format ? format.schema : SCHEMA_BY_SQL_TYPE[type];
}
