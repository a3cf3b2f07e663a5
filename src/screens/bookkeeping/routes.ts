import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {EntryEditorScreen} from './EntryEditorScreen';

export type BookkeepingParamList = {
  EntryEditor:
    | {
        entryId?: string;
        date?: string;
        accountId?: string;
        /** Opens a transfer that repays what this account owes. */
        repaidAccountId?: string;
      }
    | undefined;
};

export const BOOKKEEPING_SCREENS: ScreenLoaders<BookkeepingParamList> = {
  EntryEditor: () => EntryEditorScreen,
};
