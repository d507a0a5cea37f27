import type { OnProgress } from './types';

/** Lets two steps in a row each report from 0 to 1, as the two halves of one progress bar. */
export function inHalves(onProgress: OnProgress): [OnProgress, OnProgress] {
  return [(fraction) => onProgress(fraction / 2), (fraction) => onProgress(0.5 + fraction / 2)];
}
