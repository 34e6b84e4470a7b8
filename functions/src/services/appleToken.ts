import { importPKCS8, SignJWT, type JWTPayload } from 'jose';

export interface AppleKey {
  /** The text of the .p8 file. */
  key: string;
  keyId: string;
}

/** The short-lived token with which Apple's servers want to be called. */
export async function appleToken({ key, keyId }: AppleKey, claims: JWTPayload): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(key, 'ES256'));
}
