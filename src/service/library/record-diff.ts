import type { ChangeAspect } from '@/src/service/events';
import type { MemeRecord, TagEntry } from '@/src/types/record.type';

function areValuesEqual(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the entries of `next` that are new or different. */
export function getChangedTagEntries(
  previous: MemeRecord | undefined,
  next: MemeRecord,
): TagEntry[] {
  const previousEntries = new Map(previous?.tags.map(entry => [entry.nameKey, entry]));
  return next.tags.filter(entry => !areValuesEqual(entry, previousEntries.get(entry.nameKey)));
}

export function hasTextChanged(previous: MemeRecord | undefined, next: MemeRecord): boolean {
  return !areValuesEqual(previous?.text, next.text);
}

/** An edit that only advances `updatedAt` changes no aspect. */
export function getChangedAspects(
  previous: MemeRecord | undefined,
  next: MemeRecord,
): ChangeAspect[] {
  const aspects: ChangeAspect[] = [];
  if (
    previous?.state !== next.state ||
    previous.createdAt !== next.createdAt ||
    previous.deletedAt !== next.deletedAt ||
    previous.source !== next.source ||
    previous.curatedId !== next.curatedId
  ) {
    aspects.push('state');
  }
  if (getChangedTagEntries(previous, next).length > 0) {
    aspects.push('tags');
  }
  if (hasTextChanged(previous, next)) {
    aspects.push('text');
  }
  return aspects;
}
