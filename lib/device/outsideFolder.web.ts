import type { OutsideFolder } from './ports';

export const outsideFolder: OutsideFolder | null = null;
