import {act} from '@testing-library/react-native';
import {mapBatch} from '../src/domain/records';
import {mergeServerRecords} from '../src/store/records/recordThunks';
import type {RecordBatch} from '../src/types/records';
import type {TestDevice} from './openStore';

/** Delivers `batch` to a rendered app as a sync does, a minute after its own last write. */
export async function receiveRecords(
  {store, services}: TestDevice,
  batch: RecordBatch,
): Promise<void> {
  services.clock.advance(60_000);
  const updatedAt = services.clock.now();
  const records = mapBatch(batch, collection =>
    collection.map(record => ({...record, updatedAt})),
  );
  await act(async () => store.dispatch(mergeServerRecords(records)));
}
