import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { databaseName } from './databaseNames';

// expo-sqlite gives a plain path, and File wants a URI.
const fileOf = (generation: number) =>
  new File(`file://${encodeURI(defaultDatabaseDirectory)}`, databaseName(generation));

export function currentGeneration(): number {
  let generation = 1;
  while (fileOf(generation + 1).exists) generation += 1;
  return generation;
}

export function startGeneration(generation: number): void {
  fileOf(generation).create();
}

export const readDatabaseFile = (generation: number): Promise<Uint8Array> => fileOf(generation).bytes();

/** A phone runs one copy of the app, so there is never anything to wait for. */
export async function claimDatabase(_onWaiting: () => void): Promise<void> {}
