import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { looksLikePlate, tidyLines } from '../domain/label/plateText';
import { createQueue } from '../services/createQueue';
import type { LabelReader } from '../services/types';
import { deleteIfPresent } from './files';
import { rotatedJpeg } from './jpeg';
import { rowsOf } from './textRows';

const OTHER_ROTATIONS = [90, 270, 180];

// Android opens a recognizer for each call, so scans take turns.
const inTurn = createQueue();

export const labelReader: LabelReader = {
  read: (imageUri) => inTurn(() => readAnyWayUp(imageUri)),
};

// Sideways text comes back as nothing, or as a few stray characters.
async function readAnyWayUp(imageUri: string): Promise<string[]> {
  // ML Kit would download an http address, and a bare path crashes it on iOS.
  if (!imageUri.startsWith('file://')) throw new Error('A label is read only from a local file');

  const upright = await recognize(imageUri);
  if (looksLikePlate(tidyLines(upright))) return upright;

  for (const degrees of OTHER_ROTATIONS) {
    const rotated = await rotatedJpeg(imageUri, degrees);
    const rows = await recognize(rotated.uri).finally(() => deleteIfPresent(rotated));
    if (looksLikePlate(tidyLines(rows))) return rows;
  }
  return upright;
}

async function recognize(imageUri: string): Promise<string[]> {
  const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.JAPANESE);
  return rowsOf(blocks.flatMap((block) => block.lines));
}
