import { generateKeyPairSync, hash, randomUUID } from "node:crypto";
import { APPLE_URL, createAppleId } from "@windowsill/backend/adapters/appleId";
import type { AppleService } from "@windowsill/backend/ports/apple";
import type { Clock } from "@windowsill/backend/ports/clock";
import { Hono } from "hono";
import { type JWTPayload, jwtVerify, SignJWT } from "jose";

const app = { clientId: "app.windowsill.local", teamId: "LOCALTEAM1", keyId: "LOCALKEY01" };
const SIGNING_KEY_ID = "local";
const TOKEN_SECONDS = 600;

interface Credential {
  identityToken: string;
  authorizationCode: string;
}

type Claims = JWTPayload & { email: string; nonce: string };

export interface LocalApple extends AppleService {
  /** What a phone is given once its owner agrees to sign in. */
  authorise(claims: Claims, algorithm?: string): Promise<Credential>;
  /** The refresh tokens that have been given out and not revoked. */
  grants: Set<string>;
  /** Paths put here answer 503. */
  outages: Set<string>;
}

/** The real adapter, talking to an imitation of Apple's three endpoints in this process. */
export function createLocalApple(clock: Clock): LocalApple {
  const appleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const teamKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const tokensByCode = new Map<unknown, string>();
  const grants = new Set<string>();
  const outages = new Set<string>();

  const endpoints = new Hono()
    .use(async (c, next) => (outages.has(c.req.path) ? c.body(null, 503) : next()))
    .get("/auth/keys", (c) =>
      c.json({ keys: [{ ...appleKeys.publicKey.export({ format: "jwk" }), kid: SIGNING_KEY_ID }] }),
    )
    .post("*", async (c, next) => {
      const { client_id, client_secret } = await c.req.parseBody();
      const secret = await jwtVerify(`${client_secret}`, teamKeys.publicKey, {
        issuer: app.teamId,
        subject: app.clientId,
        audience: APPLE_URL,
        requiredClaims: ["iat", "exp"],
        currentDate: clock.now(),
      }).catch(() => null);
      const isOurs = client_id === app.clientId && secret?.protectedHeader.kid === app.keyId;
      return isOurs ? next() : c.json({ error: "invalid_client" }, 400);
    })
    .post("/auth/token", async (c) => {
      const { code, grant_type } = await c.req.parseBody();
      const id_token = grant_type === "authorization_code" && tokensByCode.get(code);
      if (!id_token) return c.json({ error: "invalid_grant" }, 400);
      tokensByCode.delete(code);
      const refresh_token = randomUUID();
      grants.add(refresh_token);
      return c.json({ id_token, refresh_token });
    })
    .post("/auth/revoke", async (c) => {
      grants.delete(`${(await c.req.parseBody()).token}`);
      return c.body(null, 200);
    });

  async function authorise(claims: Claims, alg = "RS256"): Promise<Credential> {
    const iat = Math.floor(+clock.now() / 1000);
    const usual = { iss: APPLE_URL, aud: app.clientId, iat, exp: iat + TOKEN_SECONDS };
    const person = { sub: hash("sha1", claims.email), email_verified: true };
    const identityToken = await new SignJWT({ ...usual, ...person, ...claims })
      .setProtectedHeader({ alg, kid: SIGNING_KEY_ID })
      .sign(appleKeys.privateKey);
    const authorizationCode = randomUUID();
    tokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode };
  }

  const credentials = { ...app, privateKey: teamKeys.privateKey };
  const service = createAppleId(credentials, clock, async (url, init) =>
    endpoints.request(url, init),
  );
  return { ...service, authorise, grants, outages };
}
