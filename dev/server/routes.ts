import {isEqual, sumBy} from 'lodash-es';
import {z} from 'zod';
import {isEntitlementActive} from '../../src/domain/premium';
import {
  MAX_PUSH_RECORD_COUNT,
  RECORD_FORMAT_VERSION,
} from '../../src/services/api/syncRequests';
import type {Clock} from '../../src/services/types';
import type {CurrentUser} from '../../src/types/api/types.gen';
import * as schemas from '../../src/types/api/zod.gen';
import type {RouteRequest, Routes} from './httpAdapter';
import {HttpError, parseRequest} from './HttpError';
import type {SocketHub} from './SocketHub';
import type {ServerUser, UserDirectory} from './UserDirectory';

export interface ServerContext {
  clock: Clock;
  users: UserDirectory;
  sockets: SocketHub;
  sendCode(email: string, code: string): void;
}

// The records are validated one by one, so that an invalid one fails alone.
const zUnvalidatedPush = z.object({
  records: z
    .partialRecord(schemas.zCollectionName, z.array(z.looseObject({})))
    .refine(
      records =>
        sumBy(Object.values(records), 'length') <= MAX_PUSH_RECORD_COUNT,
    ),
});

function getUser({users}: ServerContext, accessToken: string): ServerUser {
  const user = users.findUser(accessToken);
  if (!user) {
    throw new HttpError(401, 'unauthorized', 'The access token is invalid');
  }
  return user;
}

function authenticateRequest(
  context: ServerContext,
  request: RouteRequest,
): ServerUser {
  const header = request.getHeader('Authorization');
  return getUser(context, header.replace(/^Bearer /, ''));
}

function authorizeSync(
  context: ServerContext,
  request: RouteRequest,
): ServerUser {
  const version = Number(request.getHeader('X-Record-Format-Version'));
  const message = `X-Record-Format-Version must be ${RECORD_FORMAT_VERSION}`;
  if (version !== RECORD_FORMAT_VERSION) {
    throw version < RECORD_FORMAT_VERSION
      ? new HttpError(426, 'appUpdateRequired', message)
      : new HttpError(400, 'unsupportedRecordFormat', message);
  }
  const user = authenticateRequest(context, request);
  if (!isEntitlementActive(user.entitlement, context.clock.now())) {
    throw new HttpError(403, 'premiumRequired', 'Sync requires active premium');
  }
  return user;
}

function describeUser({id, email, entitlement}: ServerUser): CurrentUser {
  return {user: {id, email}, entitlement};
}

export function createRoutes(context: ServerContext): Routes {
  const {users, sockets} = context;
  return {
    'GET /health': () => ({status: 'ok'}),
    'POST /auth/code': ({body}) => {
      const request = parseRequest(schemas.zSignInCodeRequest, body);
      const email = request.email.toLowerCase();
      context.sendCode(email, users.issueCode(email));
    },
    'POST /auth/verify': ({body}) => {
      const {email, code} = parseRequest(schemas.zVerifyCodeRequest, body);
      const tokens = users.signIn(email.toLowerCase(), code);
      return {...tokens, ...describeUser(getUser(context, tokens.accessToken))};
    },
    'POST /auth/refresh': ({body}) =>
      users.rotateTokens(
        parseRequest(schemas.zRefreshTokenRequest, body).refreshToken,
      ),
    'POST /auth/sign-out': ({body}) =>
      users.revokeSession(
        parseRequest(schemas.zRefreshTokenRequest, body).refreshToken,
      ),
    'GET /users/me': request =>
      describeUser(authenticateRequest(context, request)),
    'DELETE /users/me': request => {
      const user = authenticateRequest(context, request);
      users.deleteUser(user);
      sockets.disconnect(user);
    },
    'POST /billing/purchases': request => {
      const user = authenticateRequest(context, request);
      const previousEntitlement = user.entitlement;
      users.linkPurchase(
        user,
        parseRequest(schemas.zPurchaseProof, request.body),
      );
      if (!isEqual(user.entitlement, previousEntitlement)) {
        sockets.publish(user, {type: 'entitlementChanged'});
      }
      return user.entitlement;
    },
    'POST /sync/push': request => {
      const user = authorizeSync(context, request);
      const {records} = parseRequest(zUnvalidatedPush, request.body);
      const response = user.recordLog.push(records);
      const {revision, previousRevision} = response;
      if (revision > previousRevision) {
        sockets.publish(user, {type: 'recordsChanged', revision});
      }
      return response;
    },
    'GET /sync/pull': request => {
      const user = authorizeSync(context, request);
      const {since, limit} = parseRequest(
        schemas.zPullRecordsQuery,
        Object.fromEntries(
          [...request.query].map(([name, value]) => [name, Number(value)]),
        ),
      );
      return user.recordLog.pull(since, limit);
    },
  };
}
