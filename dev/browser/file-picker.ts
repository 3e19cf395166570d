import { readResult } from '@/dev/protocol';
import type { PickedFile } from '@/src/types/platform';

import { deviceUrl } from './device';

/** Resolves to an empty array when the user cancels. */
function chooseFiles(accept: string): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept,
  });
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}

async function uploadFile(file: File): Promise<PickedFile> {
  const response = await fetch(`${deviceUrl}/picked-files`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: file,
  });
  return { path: await readResult<string>(response), name: file.name };
}

export async function pickFiles(accept: string): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of await chooseFiles(accept)) pickedFiles.push(await uploadFile(file));
  return pickedFiles;
}
