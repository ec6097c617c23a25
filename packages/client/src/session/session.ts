import { accountSchema, emailSchema, MESSAGES, tokensSchema, type Tokens } from '@devotional/domain';
import type { Store } from '../store/store';
import { adoptRecords, joinAccount } from '../sync/join';
import { ApiError, type Call, type Http } from './http';

export const SESSION_KEY = 'session';
const TOKENS_SECRET = 'tokens';

/** The keychain on a phone. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string | null): Promise<void>;
}

/** Whose records the device holds. An `expired` member keeps them all, and is asked for the password again. */
export type SessionState =
  { status: 'welcome' | 'guest' } | { status: 'member' | 'expired'; userId: string; email: string };

export interface Credentials {
  email: string;
  password: string;
  consent?: boolean;
}

const WELCOME: SessionState = { status: 'welcome' };

function signedOut(): ApiError {
  return new ApiError('signed_out', 'Sign in to continue.');
}

export class Session {
  private tokens: Tokens | null = null;
  private refreshing: Promise<Tokens> | null = null;

  private constructor(
    private readonly store: Store,
    private readonly http: Http,
    private readonly secrets: Secrets,
    /** Replaced, never changed, so a request can tell that its member has left. */
    public state: SessionState,
  ) {}

  static async open(store: Store, http: Http, secrets: Secrets): Promise<Session> {
    return new Session(store, http, secrets, (await store.value<SessionState>(SESSION_KEY)) ?? WELCOME);
  }

  continueAsGuest(): Promise<void> {
    return this.become({ status: 'guest' });
  }

  register(credentials: Credentials): Promise<void> {
    return this.enter('/auth/register', credentials);
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.enter('/auth/login', credentials);
  }

  /** Erases the device's copy. The caller first syncs, and asks about anything unsent. */
  async signOut(): Promise<void> {
    const refreshToken = (await this.storedTokens())?.refreshToken;
    await this.erase();
    // Unheard, the session ends when it expires: no one holds its token any more.
    if (refreshToken)
      await this.http.call('/auth/logout', { body: { refreshToken }, timeoutMs: 3000 }).catch(() => null);
  }

  /** Calls the server as the member, renewing an expired token once. */
  async call<Reply = void>(path: string, call: Call<Reply> = {}): Promise<Reply> {
    const caller = this.state;
    const send = async (tokens: Tokens): Promise<Reply> => {
      if (this.state !== caller) throw signedOut();
      const reply = await this.http.call(path, call, tokens.accessToken);
      if (this.state !== caller) throw signedOut();
      return reply;
    };
    if (caller.status !== 'member') throw signedOut();
    const tokens = (await this.storedTokens()) ?? (await this.expire(caller));
    try {
      return await send(tokens);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'invalid_credentials') throw error;
      if (error.status !== 401 && error.code !== 'account_deleted') throw error;
      return send(this.tokens && this.tokens !== tokens ? this.tokens : await this.refresh(caller, tokens));
    }
  }

  private refresh(caller: SessionState, { refreshToken }: Tokens): Promise<Tokens> {
    const renew = async (): Promise<Tokens> => {
      try {
        const tokens = await this.http.call('/auth/refresh', { body: { refreshToken }, reply: tokensSchema });
        if (this.state === caller) await this.keepTokens(tokens);
        return tokens;
      } catch (error) {
        if (error instanceof ApiError && error.status === 401) return await this.expire(caller);
        if (error instanceof ApiError && error.code === 'account_deleted' && this.state === caller)
          await this.erase();
        throw error;
      } finally {
        this.refreshing = null;
      }
    };
    return (this.refreshing ??= renew());
  }

  private async enter(path: string, credentials: Credentials): Promise<void> {
    const email = emailSchema.parse(credentials.email);
    const owner = 'email' in this.state ? this.state : null;
    if (owner && owner.email !== email) {
      throw new ApiError('other_account', `This device holds the entries of ${owner.email}. Sign out first.`);
    }
    try {
      const tokens = await this.http.call(path, { body: { ...credentials, email }, reply: tokensSchema });
      const account = owner
        ? null
        : await this.http.call('/account', { reply: accountSchema }, tokens.accessToken);
      await this.keepTokens(tokens);
      const state: SessionState = { status: 'member', userId: tokens.userId, email };
      await this.store.write(async (transaction) => {
        if (account) await joinAccount(transaction, account);
        else if (owner?.userId !== tokens.userId) await adoptRecords(transaction);
        await transaction.setValue(SESSION_KEY, state);
        this.state = state;
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'account_deleted' && owner) await this.erase();
      const silent = error.code === 'unreachable' || error.status >= 500;
      throw silent ? new ApiError('unreachable', MESSAGES.serverSilent) : error;
    }
  }

  private async expire(caller: SessionState): Promise<never> {
    if (this.state === caller && 'email' in caller) await this.become({ ...caller, status: 'expired' });
    throw signedOut();
  }

  private async erase(): Promise<void> {
    this.state = WELCOME;
    await this.store.erase();
    await this.keepTokens(null);
  }

  private become(state: SessionState): Promise<void> {
    this.state = state;
    return this.store.setValue(SESSION_KEY, state);
  }

  // Read on first use, since the keychain is slow and Today doesn't need it.
  private async storedTokens(): Promise<Tokens | null> {
    if (this.tokens) return this.tokens;
    const stored = JSON.parse((await this.secrets.get(TOKENS_SECRET)) ?? 'null') as Tokens | null;
    return (this.tokens ??= stored);
  }

  private keepTokens(tokens: Tokens | null): Promise<void> {
    this.tokens = tokens;
    return this.secrets.set(TOKENS_SECRET, tokens && JSON.stringify(tokens));
  }
}
