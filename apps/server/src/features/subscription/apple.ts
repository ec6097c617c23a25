import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { AppleSettings } from './settings';
import { APP_ID, invalidPurchase, isOurProduct, storeUnavailable, type Statement, type Store } from './store';

const TIMEOUT_MS = 10_000;

const notificationSchema = z.object({ signedPayload: z.string() });

// App Review and TestFlight use the sandbox against this server. Apple's other environments skip the signature
// check, so signed data chooses only between these two.
function environmentOf(sandbox: boolean): Environment {
  return sandbox ? Environment.SANDBOX : Environment.PRODUCTION;
}

export function createAppleStore(settings: AppleSettings): Store {
  const verifiers = new Map(
    [false, true].map((sandbox) => [
      sandbox,
      new SignedDataVerifier(
        settings.APPLE_ROOT_CERTIFICATES,
        settings.APPLE_ONLINE_CHECKS,
        environmentOf(sandbox),
        APP_ID,
        settings.APPLE_APP_ID,
      ),
    ]),
  );

  async function verified<Payload>(
    signed: string,
    read: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      const claims = decodeJwt<{
        environment?: string;
        data?: { environment?: string };
        summary?: { environment?: string };
      }>(signed);
      const sandbox = (claims.data ?? claims.summary ?? claims).environment === Environment.SANDBOX;
      return await read(verifiers.get(sandbox) as SignedDataVerifier);
    } catch (error) {
      const status = error instanceof VerificationException ? error.status : undefined;
      if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeUnavailable();
      throw invalidPurchase(
        status === VerificationStatus.INVALID_APP_IDENTIFIER
          ? 'That is from another app.'
          : 'Apple did not sign that.',
      );
    }
  }

  // An expired or revoked transaction verifies like any other, so its dates decide.
  async function statementOf(signedTransaction: string, signedRenewal?: string): Promise<Statement | null> {
    const transaction = await verified(signedTransaction, (verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const renewal =
      signedRenewal &&
      (await verified(signedRenewal, (verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewal)));
    if (!isOurProduct(transaction.productId) || !transaction.originalTransactionId) return null;
    const ended = transaction.revocationDate !== undefined || transaction.isUpgraded === true;
    const graceUntil = renewal ? (renewal.gracePeriodExpiresDate ?? 0) : undefined;
    return {
      store: 'apple',
      purchaseId: transaction.originalTransactionId,
      sandbox: transaction.environment === Environment.SANDBOX,
      buyerId: transaction.appAccountToken,
      paidUntil: ended ? 0 : (transaction.expiresDate ?? 0),
      graceUntil: ended ? 0 : graceUntil,
      periodStart: transaction.purchaseDate ?? 0,
      statedAt: transaction.signedDate ?? 0,
    };
  }

  async function recheck(purchaseId: string, sandbox: boolean): Promise<Statement | null> {
    const { APPLE_KEY_FILE, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLE_API_URL } = settings;
    const api = new AppStoreServerAPIClient(
      APPLE_KEY_FILE.toString(),
      APPLE_KEY_ID,
      APPLE_ISSUER_ID,
      APP_ID,
      environmentOf(sandbox),
    );
    // The library has no option for its address, and no time limit.
    if (APPLE_API_URL) Object.assign(api, { urlBase: APPLE_API_URL });
    const limit = new Promise<never>((_, reject) =>
      AbortSignal.timeout(TIMEOUT_MS).addEventListener('abort', reject),
    );
    const { data = [] } = await Promise.race([api.getAllSubscriptionStatuses(purchaseId), limit]).catch(
      () => {
        throw storeUnavailable();
      },
    );
    const last = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((each) => each.originalTransactionId === purchaseId);
    return last?.signedTransactionInfo
      ? statementOf(last.signedTransactionInfo, last.signedRenewalInfo)
      : null;
  }

  return {
    recheck,
    async verify(token) {
      const statement = await statementOf(token);
      if (!statement) throw invalidPurchase("That isn't a purchase of Premium.");
      // The device's copy may predate a refund. If Apple can't be asked, its signature is enough.
      return (await recheck(statement.purchaseId, statement.sandbox).catch(() => null)) ?? statement;
    },
    async readNotification(body) {
      const signed = notificationSchema.safeParse(body).data?.signedPayload ?? '';
      const { data } = await verified(signed, (verifier) => verifier.verifyAndDecodeNotification(signed));
      return data?.signedTransactionInfo
        ? statementOf(data.signedTransactionInfo, data.signedRenewalInfo)
        : null;
    },
  };
}
