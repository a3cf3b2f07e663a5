import {createContext, useContext, useEffect, useId} from 'react';

/** The ids of the components in a sheet that hold unsaved input. Null outside a sheet. */
export const DirtyIdsContext = createContext<Set<string> | null>(null);

/** While `isDirty`, the enclosing sheet asks before the user dismisses it. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const dirtyIds = useContext(DirtyIdsContext);
  const id = useId();
  useEffect(() => {
    if (isDirty) {
      dirtyIds?.add(id);
    }
    return () => {
      dirtyIds?.delete(id);
    };
  }, [dirtyIds, id, isDirty]);
}
