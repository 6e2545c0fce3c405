import * as z from 'zod/mini';
import { isWithin, KNOWN_DAYS } from './days';
import { fitsIn } from './text';

// What the fields of every stored record are made of.

// SQLite ends text at a NUL, and turns half of a surrogate pair into three other characters.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;
export const storable = z.string().check(z.refine((value) => !UNSTORABLE.test(value)));
const inKnownYears = z.refine<string>((value) => isWithin(value.slice(0, 10), KNOWN_DAYS));

export const id = storable.check(z.minLength(1));
export const day = z.iso.date().check(inKnownYears);

// Instants are stored in one form, UTC with milliseconds, so that they compare as text.
export const instant = z
  .pipe(
    z.iso.datetime({ offset: true, local: true }),
    z.transform((value) =>
      value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString(),
    ),
  )
  .check(inKnownYears);

export const whole = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
export const text = (max: number) => storable.check(z.refine((value) => fitsIn(value, max)));
export const name = (max: number) => text(max).check(z.refine((value) => value.trim() !== ''));

export const percent = z.number().check(
  z.gte(0),
  z.lte(100),
  z.refine((value) => Math.round(value * 1000) / 1000 === value),
);

export const currency = z.string().check(z.regex(/^[A-Z]{3}$/));
