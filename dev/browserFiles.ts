import type { Documents, Files, Pictures } from '../src/services/types';
import { createMemoryFiles, fileNameOf, type Disk } from '../test/standIns/memoryFiles';

export const SAMPLE_PLATE = [
  'ルームエアコン 室内ユニット',
  '形名 RAS-N221DRZ',
  '電源 単相100V 50/60Hz',
  '製造 2019年　製造 2020年',
];

export const disk: Disk = new Map();
const objectUrls = new Map<string, string>();

export const files: Files = {
  ...createMemoryFiles(disk),
  uri(path) {
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(new Blob([new Uint8Array(disk.get(path) ?? [])]));
    objectUrls.set(path, url);
    return url;
  },
};

export const documents: Documents = {
  async pick(target, maxBytes) {
    const file = await chooseFile('');
    if (file === null) return 'cancelled';
    if (file.size > maxBytes) return 'too-large';
    await store(target, file);
    return 'picked';
  },
  async saveToFolder(path) {
    Object.assign(document.createElement('a'), {
      href: files.uri(path),
      download: fileNameOf(path),
    }).click();
    return true;
  },
  share: async (path) => void documents.saveToFolder(path),
};

export const pictures: Pictures = {
  async pick(source, target) {
    const picture =
      source === 'camera' ? await drawLines(SAMPLE_PLATE) : await chooseFile('image/*');
    if (picture) await store(target, picture);
    return picture ? 'picked' : 'cancelled';
  },
  recover: async () => false,
};

export async function store(path: string, blob: Blob) {
  disk.set(path, new Uint8Array(await blob.arrayBuffer()));
}

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function drawLines(lines: string[]): Promise<Blob> {
  const canvas = new OffscreenCanvas(1000, 500);
  const context = canvas.getContext('2d');
  if (context) {
    context.fillStyle = '#D9DCDF';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#1F2421';
    context.font = '48px sans-serif';
    lines.forEach((line, row) => context.fillText(line, 140, 135 + row * 88));
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
