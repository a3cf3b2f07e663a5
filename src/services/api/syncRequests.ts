import {once} from 'lodash-es';
import {z} from 'zod';
import {pullRecords, pushRecords} from '../../types/api/sdk.gen';
import type {PullResponse, PushResponse} from '../../types/api/types.gen';
import {zPullResponse} from '../../types/api/zod.gen';
import type {RecordSet} from '../../types/records';
import type {ApiSession} from './ApiSession';

/** Equals the server's RECORD_FORMAT_VERSION that the types were generated from. */
export const RECORD_FORMAT_VERSION = 1;
/** The server's limit. */
export const MAX_PUSH_RECORD_COUNT = 1000;
/** Bounds the time that one page occupies the JavaScript thread, and the download. */
export const PULL_PAGE_REVISION_COUNT = 2000;

const HEADERS = {'X-Record-Format-Version': RECORD_FORMAT_VERSION};

const getPageSchema = once(() => z.compile(zPullResponse));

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
      // The generated validator uses `parseAsync`, which cannot run a compiled schema.
      responseValidator: async data => getPageSchema().parse(data),
    }),
  );
}

const MAX_CONCURRENT_PAGE_COUNT = 3;

/**
 * Passes the pages after `since` to `onPage` in order, until the last one or
 * until `onPage` returns false. A page is a fixed range of revisions, so later
 * pages download while an earlier one is applied.
 */
export async function fetchPages(
  session: ApiSession,
  since: number,
  onPage: (page: PullResponse) => boolean,
): Promise<void> {
  const requests = [fetchPage(session, since)];
  let nextSince = since + PULL_PAGE_REVISION_COUNT;
  for (let request = requests.shift(); request; request = requests.shift()) {
    const page = await request;
    if (!onPage(page) || !page.hasMore) {
      return;
    }
    while (
      requests.length < MAX_CONCURRENT_PAGE_COUNT &&
      nextSince < page.cursor + page.remainingCount
    ) {
      const nextRequest = fetchPage(session, nextSince);
      // The loop may end before awaiting it, which would leave a rejection unhandled.
      nextRequest.catch(() => {});
      requests.push(nextRequest);
      nextSince += PULL_PAGE_REVISION_COUNT;
    }
  }
}
