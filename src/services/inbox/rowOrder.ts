/** Returns the ids of `nextIds` that follow every displayed row, as those of a next page do. */
function getAppendedIds(displayedIds: string[], nextIds: string[]): string[] {
  const displayedIdSet = new Set(displayedIds);
  return nextIds.slice(nextIds.findLastIndex((id) => displayedIdSet.has(id)) + 1);
}

/** Applies only the changes that move no displayed row. */
export function freezeRows(displayedIds: string[], nextIds: string[]): string[] {
  return [...displayedIds, ...getAppendedIds(displayedIds, nextIds)];
}

/** Applies removals and next pages, but no insertion or reordering. */
export function preserveRowOrder(displayedIds: string[], nextIds: string[]): string[] {
  const nextIdSet = new Set(nextIds);
  return freezeRows(displayedIds, nextIds).filter((id) => nextIdSet.has(id));
}

/** Returns the ids that `nextIds` adds above or between the displayed rows. */
export function getInsertedIds(displayedIds: string[], nextIds: string[]): string[] {
  const knownIdSet = new Set(freezeRows(displayedIds, nextIds));
  return nextIds.filter((id) => !knownIdSet.has(id));
}
