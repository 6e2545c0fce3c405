import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { notices } from './notices';

export interface Answer<Value = string> {
  value: Value;
  label: string;
  destructive?: boolean;
}

export interface Question<Value = string> {
  title: string;
  message?: string;
  /** The first is the main one. Cancel is always offered too. */
  answers: Answer<Value>[];
  /** None of them is the main one. */
  equal?: boolean;
}

export interface OpenSheet {
  id: number;
  content: { question: Question; answer: (value: string) => void } | { node: ReactNode };
  /** A sheet with typed text closes only through its own buttons, so a stray tap loses nothing. */
  holdsTyping: boolean;
  /** Set at its first keystroke. Nothing is drawn from it, so it is not state. */
  wasTypedIn?: boolean;
  dismiss: () => void;
}

export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let lastId = 0;

export type Close<Result> = (result?: Result) => void;

function open<Result>(contentFor: (close: Close<Result>) => OpenSheet['content'], holdsTyping: boolean) {
  Keyboard.dismiss();
  notices.hide();
  return new Promise<Result | undefined>((resolve) => {
    const id = (lastId += 1);
    const close: Close<Result> = (result) => {
      useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
      resolve(result);
    };
    const sheet = { id, content: contentFor(close), holdsTyping, dismiss: () => close() };
    useOpenSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

/** Resolves with what the sheet closed with, or undefined when it was dismissed. */
export function showSheet<Result = void>(
  render: (close: Close<Result>) => ReactNode,
  { holdsTyping = false } = {},
) {
  return open<Result>((close) => ({ node: render(close) }), holdsTyping);
}

export function ask<Value extends string>(question: Question<Value>): Promise<Value | undefined> {
  return open<Value>((close) => ({ question, answer: (value) => close(value as Value) }), false);
}

export async function confirm({
  title,
  message,
  ...answer
}: Omit<Question, 'answers'> & Omit<Answer, 'value'>): Promise<boolean> {
  return (await ask({ title, message, answers: [{ ...answer, value: 'yes' }] })) === 'yes';
}

export function noteTyping(id: number): void {
  const sheet = useOpenSheets.getState().sheets.find((other) => other.id === id);
  if (sheet?.holdsTyping) sheet.wasTypedIn = true;
}

export function dismissSheets({ keepTyping = false } = {}): void {
  for (const sheet of useOpenSheets.getState().sheets) if (!(keepTyping && sheet.wasTypedIn)) sheet.dismiss();
}
