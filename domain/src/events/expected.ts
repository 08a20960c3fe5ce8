import { diffList } from '../common/lists';

/** The expected list as additions and removals, so that two execs can fill it at once. */
export function expectedEdit(before: readonly string[], after: readonly string[]) {
  const { add, remove } = diffList(before, after);
  return {
    ...(add.length > 0 && { addExpectedPnmIds: add }),
    ...(remove.length > 0 && { removeExpectedPnmIds: remove }),
  };
}
