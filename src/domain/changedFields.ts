import {isEqual, pickBy} from 'lodash-es';

/**
 * The fields of `edited` that differ from `original`, the record as its editor
 * opened. Saving only these keeps what a sync has changed in the other fields.
 * `linkedKeys` are valid only together, so a change to one returns them all.
 */
export function getChangedFields<T extends object>(
  original: NoInfer<T>,
  edited: T,
  linkedKeys: readonly (keyof T)[] = [],
): Partial<T> {
  const isChanged = (key: keyof T): boolean =>
    !isEqual(original[key], edited[key]);
  const includedKeys = linkedKeys.some(isChanged) ? linkedKeys : [];
  return pickBy(
    edited,
    (_value, key) =>
      isChanged(key as keyof T) || includedKeys.includes(key as keyof T),
  );
}
