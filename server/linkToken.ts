/** A link's token is the report's name, the expiry and a signature of both, so no link is ever stored. */
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { NAME_BYTES } from './ownedReport';

const EXPIRY_BYTES = 6;
const CLAIM_BYTES = NAME_BYTES + EXPIRY_BYTES;
const SIGNATURE_BYTES = 20;

interface Link {
  readonly name: string;
  readonly expiresAtMs: number;
  isSignedWith(linkKey: string): boolean;
}

function signatureOf(claim: Buffer, linkKey: string): Buffer {
  return createHmac('sha256', linkKey).update(claim).digest().subarray(0, SIGNATURE_BYTES);
}

export function newLinkKey(): string {
  return randomBytes(32).toString('hex');
}

export function writeLinkToken(name: string, expiresAtMs: number, linkKey: string): string {
  const claim = Buffer.alloc(CLAIM_BYTES);
  claim.write(name, 'hex');
  claim.writeUIntBE(expiresAtMs, NAME_BYTES, EXPIRY_BYTES);
  return Buffer.concat([claim, signatureOf(claim, linkKey)]).toString('base64url');
}

export function readLinkToken(token: string): Link | null {
  const bytes = Buffer.from(token, 'base64url');
  if (bytes.length !== CLAIM_BYTES + SIGNATURE_BYTES || bytes.toString('base64url') !== token) return null;
  const claim = bytes.subarray(0, CLAIM_BYTES);
  return {
    name: claim.toString('hex', 0, NAME_BYTES),
    expiresAtMs: claim.readUIntBE(NAME_BYTES, EXPIRY_BYTES),
    isSignedWith: (linkKey) => timingSafeEqual(bytes.subarray(CLAIM_BYTES), signatureOf(claim, linkKey)),
  };
}
