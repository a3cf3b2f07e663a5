import {once} from 'lodash-es';
import {z} from 'zod';
import {pullRecords, pushRecords} from '../../types/api/sdk.gen';
import type {PullResponse, PushResponse} from '../../types/api/types.gen';
import {zEntry, zPullResponse, zRecordSet} from '../../types/api/zod.gen';
import type {RecordSet} from '../../types/records';
import type {ApiSession} from './ApiSession';

/** Equals the server's RECORD_FORMAT_VERSION that the types were generated from. */
export const RECORD_FORMAT_VERSION = 1;
/** The server's limit. */
export const MAX_PUSH_RECORD_COUNT = 1000;
/** Bounds the time that one page occupies the JavaScript thread, and the download. */
export const PULL_PAGE_REVISION_COUNT = 2000;

const HEADERS = {'X-Record-Format-Version': RECORD_FORMAT_VERSION};

// Compiling a schema costs more than it saves, except for the many entries of a restore.
const getEntrySchema = once(() => z.compile(zEntry));
const PAGE_SCHEMA = zPullResponse.extend({
  records: zRecordSet.extend({
    // `validate` builds no copy of an entry.
    entries: z.custom(
      entries =>
        Array.isArray(entries) &&
        entries.every(entry => z.validate(getEntrySchema(), entry)),
    ),
  }),
});

export function sendRecords(
  session: ApiSession,
  records: RecordSet,
): Promise<PushResponse> {
  return session.request(options =>
    pushRecords({...options, headers: HEADERS, body: {records}}),
  );
}

function fetchPage(session: ApiSession, since: number): Promise<PullResponse> {
  return session.request(options =>
    pullRecords({
      ...options,
      headers: HEADERS,
      query: {since, limit: PULL_PAGE_REVISION_COUNT},
      responseValidator: async data => PAGE_SCHEMA.parse(data),
    }),
  );
}

const MAX_CONCURRENT_PAGE_COUNT = 3;

/**
 * Passes the pages after `since` to `onPage` in order, until the last one or
 * until `onPage` returns false. A page is a fixed range of revisions, so later
 * pages download while an earlier one is applied. With `expectsManyPages`, they
 * are requested before the first one tells how many there are.
 */
export async function fetchPages(
  session: ApiSession,
  {since, expectsManyPages}: {since: number; expectsManyPages: boolean},
  onPage: (page: PullResponse) => boolean,
): Promise<void> {
  const requests: Promise<PullResponse>[] = [];
  let nextSince = since;
  const requestPagesUntil = (lastRevision: number): void => {
    while (
      requests.length < MAX_CONCURRENT_PAGE_COUNT &&
      nextSince < lastRevision
    ) {
      const request = fetchPage(session, nextSince);
      // The loop may end before awaiting it, which would leave a rejection unhandled.
      request.catch(() => {});
      requests.push(request);
      nextSince += PULL_PAGE_REVISION_COUNT;
    }
  };

  requestPagesUntil(expectsManyPages ? Infinity : since + 1);
  for (let request = requests.shift(); request; request = requests.shift()) {
    const page = await request;
    if (!onPage(page) || !page.hasMore) {
      return;
    }
    requestPagesUntil(page.cursor + page.remainingCount);
  }
}
