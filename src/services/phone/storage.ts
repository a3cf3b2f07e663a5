import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types';

/** The package's default export is its legacy backend, whose batch writes are not atomic on iOS. */
export function createStorage(): KeyValueStorage {
  return createAsyncStorage('tallyjar');
}
