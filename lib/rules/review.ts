import { orRefusal, Refusal } from './refusal';

export type Problems<Input> = Partial<Record<keyof Input, Refusal>>;

/** What was typed, tidied, and what is wrong with it. A field with a problem stays as it was typed. */
export interface Review<Input> {
  input: Input;
  problems: Problems<Input>;
}

/** Reads each field by its rule. Fields with no rule are left behind. */
export function reviewed<Typed, Input>(
  typed: Typed,
  rules: { [Field in keyof Input]: (value: Typed[Field & keyof Typed]) => Input[Field] },
): Review<Input> {
  const review = { input: {}, problems: {} } as Review<Input>;
  for (const field of Object.keys(rules) as (keyof Input & keyof Typed)[]) {
    const result = orRefusal(() => rules[field](typed[field]));
    if (result instanceof Refusal) review.problems[field] = result;
    review.input[field] = (result instanceof Refusal ? typed[field] : result) as Input[typeof field];
  }
  return review;
}

export const asItIs = <Value>(value: Value) => value;

export function accepted<Input>({ input, problems }: Review<Input>): Input {
  const [problem] = Object.values<Refusal | undefined>(problems);
  if (problem) throw problem;
  return input;
}
