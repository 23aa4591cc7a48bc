import type { KeyObject } from "node:crypto";
import { emailSchema } from "@windowsill/shared/signIn";
import { addMinutes } from "date-fns/addMinutes";
import { createRemoteJWKSet, customFetch, decodeJwt, errors, jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import type { AppleIdentity, AppleService } from "../ports/apple";
import type { Clock } from "../ports/clock";

export const APPLE_URL = "https://appleid.apple.com";
const TIMEOUT_MS = 3000;

export interface AppleCredentials {
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  exp: z.number(),
  email: emailSchema.nullable().catch(null),
  // Apple sends either a boolean or its name.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

// jose raises these when the key set can't be had. Its other errors are about the token.
const keySetFailures: string[] = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

function nullIfBadToken(error: unknown): null {
  if (error instanceof errors.JOSEError && !keySetFailures.includes(error.code)) return null;
  throw error;
}

export function createAppleId(
  { clientId, teamId, keyId, privateKey }: AppleCredentials,
  clock: Clock,
  request: (url: string, init: RequestInit) => Promise<Response> = fetch,
): AppleService {
  const keys = createRemoteJWKSet(new URL("/auth/keys", APPLE_URL), {
    timeoutDuration: TIMEOUT_MS,
    [customFetch]: request,
  });

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_URL })
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuedAt(clock.now())
      .setExpirationTime(addMinutes(clock.now(), 5))
      .sign(privateKey);
    const response = await request(`${APPLE_URL}${path}`, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    throw Object.assign(new Error("Apple refused the request"), {
      code: `HTTP_${response.status}`,
    });
  }

  return {
    async verify(identityToken: string): Promise<AppleIdentity | null> {
      const verified = await jwtVerify(identityToken, keys, {
        algorithms: ["RS256"],
        issuer: APPLE_URL,
        audience: clientId,
        currentDate: clock.now(),
      }).catch(nullIfBadToken);
      const claims = claimsSchema.safeParse(verified?.payload).data;
      if (!claims) return null;
      const email = claims.email_verified ? claims.email : null;
      return { subject: claims.sub, nonce: claims.nonce, email };
    },
    async exchange(code: string, subject: string): Promise<string> {
      const reply = await post("/auth/token", { grant_type: "authorization_code", code });
      const grant = grantSchema.parse(JSON.parse(reply));
      if (decodeJwt(grant.id_token).sub !== subject) throw new Error("The code is someone else's");
      return grant.refresh_token;
    },
    async revoke(token: string): Promise<void> {
      await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}
