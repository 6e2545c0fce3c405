import { create } from 'zustand';
import type { Table } from '@/lib/rules/importing/table';

export interface OpenedFile {
  name: string;
  tables: [Table, ...Table[]];
}

/** A spreadsheet that was picked for Restore. It waits here for Import, which opens once the book is set up. */
export const useOfferedFile = create<{ file: OpenedFile | null }>(() => ({ file: null }));
