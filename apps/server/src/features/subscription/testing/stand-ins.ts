// The far side of each store: Apple's signatures and status API, and Google's API and Pub/Sub, on loopback.
import { generateKeyPairSync, webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { APP_ID } from '../store';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

async function certificate(name, issuer, marker?) {
  const keys = await webcrypto.subtle.generateKey(P256, true, ['sign', 'verify']);
  const made = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2045-01-01'),
    signingAlgorithm: P256,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(name !== 'Leaf'),
      ...(marker ? [new Extension(marker, false, new Uint8Array([5, 0]))] : []),
    ],
  });
  return { name, keys, der: Buffer.from(made.rawData) };
}

/** A certificate chain of the shape that Apple's library demands, and a way to sign with it. */
export async function createChain() {
  const root = await certificate('Root', null);
  const intermediate = await certificate('Intermediate', root, '1.2.840.113635.100.6.2.1');
  const leaf = await certificate('Leaf', intermediate, '1.2.840.113635.100.6.11.1');
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (claims) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}

export async function startStores() {
  const chain = await createChain();
  const rsa = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = (key) => key.export({ type: 'pkcs8', format: 'pem' });
  /** What each store answers about a purchase; a number is a failure's status. */
  const answers = new Map<string, object | number>();
  const acknowledged: string[] = [];

  const server = createServer((request, response) => {
    const path = new URL(request.url, 'http://127.0.0.1').pathname;
    const [id, action] = path.split('/').at(-1).split(':');
    const ours = path.startsWith('/inApps/v1/subscriptions/') || path.includes(`/applications/${APP_ID}/`);
    let answer = ours && request.headers.authorization ? (answers.get(id) ?? 404) : 401;
    if (path === '/keys') answer = { keys: [{ ...rsa.publicKey.export({ format: 'jwk' }), alg: 'RS256' }] };
    if (action === 'acknowledge') acknowledged.push(id);
    response.writeHead(typeof answer === 'number' ? answer : 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(typeof answer === 'number' ? {} : answer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const folder = mkdtempSync(join(tmpdir(), 'stores-'));
  const file = (name, contents) => (writeFileSync(join(folder, name), contents), join(folder, name));
  const push = {
    email: 'push@example.com',
    email_verified: true,
    iss: 'https://accounts.google.com',
    aud: 'devotional',
  };
  return {
    answers,
    acknowledged,
    sign: chain.sign,
    pushToken: (claims = {}) =>
      new SignJWT({ ...push, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('1h')
        .sign(rsa.privateKey),
    env: {
      APPLE_APP_ID: '1234',
      APPLE_ROOT_CERTIFICATES: file('root.cer', chain.root),
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_KEY_FILE: file('key.p8', pem(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey)),
      APPLE_ONLINE_CHECKS: 'off',
      APPLE_API_URL: url,
      GOOGLE_SERVICE_ACCOUNT_FILE: file(
        'google.json',
        JSON.stringify({ client_email: 'server@example.com', private_key: pem(rsa.privateKey) }),
      ),
      GOOGLE_PUSH_EMAIL: push.email,
      GOOGLE_PUSH_AUDIENCE: push.aud,
      GOOGLE_API_URL: `${url}/`,
      GOOGLE_KEYS_URL: `${url}/keys`,
    },
    stop() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
}
