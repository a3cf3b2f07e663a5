import type {
  ImportDestination,
  ImportPreview,
} from '../src/domain/import/preview/types';
import type {AppStore} from '../src/store/appStore';
import {selectDefaultDestination} from '../src/store/import/importSelectors';
import {
  importRows,
  openStatement,
  previewImport,
  type ImportResult,
} from '../src/store/import/importThunks';

/** Previews a file with the proposed mapping. A string is encoded as UTF-8. */
export async function previewFile(
  store: AppStore,
  content: string | Uint8Array,
  destination: Partial<ImportDestination> = {},
): Promise<ImportPreview> {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return store.dispatch(
    previewImport(await store.dispatch(openStatement(bytes)), {
      ...selectDefaultDestination(store.getState()),
      ...destination,
    }),
  );
}

/** Imports a file's new rows, as accepting every proposal does. Needs premium. */
export async function importFile(
  store: AppStore,
  content: string | Uint8Array,
  destination: Partial<ImportDestination> = {},
): Promise<ImportResult> {
  const preview = await previewFile(store, content, destination);
  return store.dispatch(
    importRows({
      preview,
      rows: preview.rows.filter(({status}) => status === 'new'),
      affectsBalance: destination.affectsBalance ?? false,
    }),
  );
}
