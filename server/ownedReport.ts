import { createHash } from 'node:crypto';
import { Refusal } from './Refusal';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const REMOTE_KEY = new RegExp(`^(${UUID})_${UUID}$`);
const BEARER = /^Bearer ([0-9a-f]{64})$/i;

export const NAME_BYTES = 16;

function sha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** The first 16 bytes of the secret's hash, with the version and variant bits of a version 8 UUID. */
function installIdDigits(secret: string): string {
  const bytes = sha256(secret);
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytes.toString('hex', 0, 16);
}

/**
 * The report's name in the store, if the caller's secret is the one behind the key's install ID. The name is
 * a hash, so a link can carry it without showing either ID.
 */
export function ownedReport(remoteKey: string, authorization = ''): string {
  const secret = BEARER.exec(authorization)?.[1];
  if (!secret) throw new Refusal('no-secret');
  const installId = REMOTE_KEY.exec(remoteKey)?.[1];
  if (!installId) throw new Refusal('bad-key');
  if (installId.replaceAll('-', '') !== installIdDigits(secret)) throw new Refusal('not-owner');
  return sha256(remoteKey).toString('hex', 0, NAME_BYTES);
}
