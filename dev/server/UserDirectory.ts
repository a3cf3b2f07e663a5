import {customAlphabet, nanoid} from 'nanoid';
import {DAY_MS, MINUTE_MS} from '../../src/domain/dates';
import {type Entitlement, NO_ENTITLEMENT} from '../../src/domain/premium';
import {type Clock, PRODUCT_IDS} from '../../src/services/types';
import type {PurchaseProof, Tokens} from '../../src/types/api/types.gen';
import {createUuid} from './createUuid';
import {HttpError} from './HttpError';
import {RecordLog} from './RecordLog';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface ServerUser {
  id: string;
  email: string;
  entitlement: Entitlement;
  purchaseIds: Set<string>;
  recordLog: RecordLog;
  isDeleted: boolean;
}

interface SignInCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

interface Session {
  user: ServerUser;
  rotationCount: number;
  isRevoked: boolean;
}

const createCode = customAlphabet('0123456789', 6);

/** Users, sign-in codes, sessions and purchases. */
export class UserDirectory {
  readonly usersByEmail = new Map<string, ServerUser>();
  private readonly codesByEmail = new Map<string, SignInCode>();
  private readonly accessTokens = new Map<
    string,
    {user: ServerUser; expiresAt: number}
  >();
  private readonly refreshTokens = new Map<
    string,
    {session: Session; rotationCount: number}
  >();

  constructor(private readonly clock: Clock) {}

  issueCode(email: string): string {
    const code = createCode();
    const expiresAt = this.clock.now() + CODE_LIFETIME_MS;
    this.codesByEmail.set(email, {code, expiresAt, attemptCount: 0});
    return code;
  }

  signIn(email: string, code: string): Tokens {
    this.consumeCode(email, code);
    const user = this.usersByEmail.get(email) ?? this.createUser(email);
    return this.issueTokens({user, rotationCount: 0, isRevoked: false});
  }

  /** A refresh token works until its successor is used; later use revokes the session. */
  rotateTokens(refreshToken: string): Tokens {
    const token = this.refreshTokens.get(refreshToken);
    if (token && token.session.rotationCount > token.rotationCount + 1) {
      token.session.isRevoked = true;
    }
    if (!token || token.session.isRevoked || token.session.user.isDeleted) {
      throw new HttpError(401, 'unauthorized', 'The session is revoked');
    }
    token.session.rotationCount = token.rotationCount + 1;
    return this.issueTokens(token.session);
  }

  revokeSession(refreshToken: string): void {
    const token = this.refreshTokens.get(refreshToken);
    if (token) {
      token.session.isRevoked = true;
    }
  }

  findUser(accessToken: string): ServerUser | undefined {
    const token = this.accessTokens.get(accessToken);
    return token && token.expiresAt > this.clock.now() && !token.user.isDeleted
      ? token.user
      : undefined;
  }

  deleteUser(user: ServerUser): void {
    user.isDeleted = true;
    this.usersByEmail.delete(user.email);
  }

  /** Accepts `fake:<productId>:<transactionId>[:<expiresAtMs>]`. */
  linkPurchase(user: ServerUser, {productId, proof}: PurchaseProof): void {
    const [prefix, proofProductId, purchaseId, expiresAt] = proof.split(':');
    if (prefix !== 'fake' || proofProductId !== productId || !purchaseId) {
      throw new HttpError(400, 'invalidPurchase', 'proof is not a fake proof');
    }
    const buyer = [...this.usersByEmail.values()].find(({purchaseIds}) =>
      purchaseIds.has(purchaseId),
    );
    if (buyer && buyer !== user) {
      throw new HttpError(
        409,
        'purchaseOwnedByAnotherUser',
        'The purchase is linked to another user',
      );
    }
    user.purchaseIds.add(purchaseId);
    const premiumUntil = Math.max(
      user.entitlement.premiumUntil ?? 0,
      Number(expiresAt ?? this.clock.now() + 365 * DAY_MS),
    );
    user.entitlement =
      productId === PRODUCT_IDS.lifetime
        ? {...user.entitlement, lifetime: true}
        : {...user.entitlement, premiumUntil};
  }

  private consumeCode(email: string, code: string): void {
    const stored = this.codesByEmail.get(email);
    if (
      !stored ||
      stored.expiresAt <= this.clock.now() ||
      stored.attemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      throw new HttpError(400, 'codeExpired', 'The address has no valid code');
    }
    stored.attemptCount += 1;
    if (stored.code !== code) {
      throw new HttpError(400, 'incorrectCode', 'The code is incorrect');
    }
    this.codesByEmail.delete(email);
  }

  private createUser(email: string): ServerUser {
    const user: ServerUser = {
      id: createUuid(),
      email,
      entitlement: NO_ENTITLEMENT,
      purchaseIds: new Set(),
      recordLog: new RecordLog(),
      isDeleted: false,
    };
    this.usersByEmail.set(email, user);
    return user;
  }

  private issueTokens(session: Session): Tokens {
    const tokens = {accessToken: nanoid(), refreshToken: nanoid()};
    const {user, rotationCount} = session;
    const expiresAt = this.clock.now() + ACCESS_TOKEN_LIFETIME_MS;
    this.accessTokens.set(tokens.accessToken, {user, expiresAt});
    this.refreshTokens.set(tokens.refreshToken, {session, rotationCount});
    return tokens;
  }
}
