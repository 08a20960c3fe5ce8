/**
 * A cursor is `view.version`. The view stands for one membership, role and restore of a chapter;
 * the version counts that chapter's changes. Versions compare only within a view.
 */
export interface Position {
  view: string;
  version: number;
}

export const formatCursor = ({ view, version }: Position): string => `${view}.${version}`;

export function parseCursor(cursor: string | null | undefined): Position | null {
  const [, view, version] = /^([\w-]+)\.(\d{1,15})$/.exec(cursor ?? '') ?? [];
  return view && version ? { view, version: Number(version) } : null;
}

/** Whether data held at `cursor` includes everything up to `target`. */
export function hasReached(cursor: string | null, target: string): boolean {
  const [held, wanted] = [parseCursor(cursor), parseCursor(target)];
  return held !== null && held.view === wanted?.view && held.version >= wanted.version;
}
