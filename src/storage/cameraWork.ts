import type { Draft } from '../domain/item/draft';
import type { PhotoType } from '../domain/item/item';
import { tidyUp } from '../services/tidyUp';
import type { Files, PictureSource, Services } from '../services/types';
import { photosBelow, PICKED_FOLDER, pickedPath } from './photoFiles';

// Android may end the app while the camera is open. So what the user was doing is noted down
// first, and the next start takes it up again.

const FOLDER = 'scratch/camera';
const NOTE = `${FOLDER}/work.json`;

export interface FormInProgress {
  /** Null while adding. */
  itemId: string | null;
  start: Draft;
  draft: Draft;
}

/** What a picture is being taken for. */
export type CameraWork =
  | { purpose: 'form'; form: FormInProgress }
  | { purpose: 'label'; form: FormInProgress | null }
  | { purpose: 'paper'; itemId: string; type: PhotoType };

/** `photoUri` is null if no picture was taken, or if the phone did not keep it. */
export type InterruptedWork = CameraWork & { photoUri: string | null };

// In pixels. Labels and papers have small print.
const MAX_SIDES = { form: 1280, label: 2560, paper: 2560 };

/** Takes or chooses a picture, which then waits at its `pickedPath`. */
export async function pickFor(
  services: Services,
  work: CameraWork,
  source: PictureSource,
  photoUri: string,
) {
  await services.files.writeText(NOTE, JSON.stringify({ ...work, photoUri }));
  try {
    return await services.pictures.pick(source, pickedPath(photoUri), MAX_SIDES[work.purpose]);
  } finally {
    await tidyUp(services, FOLDER);
  }
}

/** Empties the scratch folder, unless it holds work to go back to. Never rejects. */
export async function takeInterruptedWork(services: Services): Promise<InterruptedWork | null> {
  const { files, pictures, logError } = services;
  const noted = await takeNote(services).catch(logError);
  if (!noted) {
    await files.emptyScratch().catch(logError);
    return null;
  }
  const recovered = await pictures
    .recover(pickedPath(noted.photoUri), MAX_SIDES[noted.purpose])
    .catch(logError);
  return recovered ? noted : { ...noted, photoUri: null };
}

async function takeNote({ files }: Services) {
  if ((await files.list(FOLDER)).length === 0) return null;
  const json = await files.readText(NOTE);
  await files.remove(FOLDER);
  const work = JSON.parse(json) as CameraWork & { photoUri: string };
  return 'form' in work && work.form
    ? { ...work, form: await withoutLostPhoto(work.form, files) }
    : work;
}

/** A photo picked earlier in the form may have gone with the screen, and could then never be saved. */
async function withoutLostPhoto(form: FormInProgress, files: Files): Promise<FormInProgress> {
  const { draft, start } = form;
  const waiting = await photosBelow(PICKED_FOLDER, files);
  if (draft.photoUri === null || waiting.has(draft.photoUri)) return form;
  return { ...form, draft: { ...draft, photoUri: start.photoUri } };
}
