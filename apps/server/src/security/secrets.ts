import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
} from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Authenticated with the ciphertext, so a value cannot be replayed for another purpose. */
type Purpose = "provider_secret" | "refresh_token" | "invite_body" | "room_token" | "media_link";

export interface Secrets {
  /** Keyed, because short codes could be brute-forced from an unkeyed hash. */
  hashCode(code: string): string;
  encryptText(purpose: Purpose, text: string): string;
  /** Throws if the ciphertext was altered or was made with another key or purpose. */
  decryptText(purpose: Purpose, ciphertext: string): string;
  createGrant(purpose: Purpose, payload: object, expiresAt: Date): string;
  /** Returns null for a forged or expired grant. */
  readGrant<Payload>(purpose: Purpose, grant: string, now: Date): Payload | null;
}

export function createToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export function createCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

export function createSecrets(secretKey: string): Secrets {
  const deriveKey = (label: string): Buffer =>
    Buffer.from(hkdfSync("sha256", secretKey, "longlead", label, 32));
  const encryptionKey = deriveKey("encryption");
  const codeKey = deriveKey("codes");

  function encryptText(purpose: Purpose, text: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv("aes-256-gcm", encryptionKey, iv).setAAD(Buffer.from(purpose));
    return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
      "base64url",
    );
  }

  function decryptText(purpose: Purpose, ciphertext: string): string {
    const bytes = Buffer.from(ciphertext, "base64url");
    const decipher = createDecipheriv("aes-256-gcm", encryptionKey, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(purpose))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }

  return {
    encryptText,
    decryptText,
    hashCode: (code) => createHmac("sha256", codeKey).update(code).digest("base64url"),
    createGrant: (purpose, payload, expiresAt) =>
      encryptText(purpose, JSON.stringify({ payload, expiry: expiresAt.getTime() })),
    readGrant<Payload>(purpose: Purpose, grant: string, now: Date) {
      try {
        const { payload, expiry } = JSON.parse(decryptText(purpose, grant)) as {
          payload: Payload;
          expiry: number;
        };
        return expiry > now.getTime() ? payload : null;
      } catch {
        return null;
      }
    },
  };
}
