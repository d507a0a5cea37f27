import type { LabelReader } from '../../src/services/types';

/** Gives the same lines for every picture. */
export const fakeLabelReader = (lines: string[]): LabelReader => ({ read: async () => lines });
