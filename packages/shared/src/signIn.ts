import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { limits } from "./limits";
import { typedLine } from "./text";

const NOT_AN_ADDRESS = "That doesn’t look like an email address.";
const SIX_DIGITS = "The code is six digits.";

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(z.regexes.email, NOT_AN_ADDRESS);

const signInCodeSchema = z
  .string(SIX_DIGITS)
  .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, SIX_DIGITS);

const deviceName = typedLine("The device name", 100).optional();
export const tokenSchema = z.object({ token: z.string() });

export const signInApi = {
  sendCode: {
    method: "POST",
    path: "/auth/code",
    summary: "E-mail a one-time code. The answer is the same for known and unknown addresses",
    token: "none",
    body: z.object({ email: emailSchema }),
  },
  withCode: {
    method: "POST",
    path: "/auth/code/verify",
    summary: "Sign in with a one-time code, creating the account if it is new",
    token: "none",
    body: z.object({ email: emailSchema, code: signInCodeSchema, deviceName }),
    response: tokenSchema,
  },
  withPassword: {
    method: "POST",
    path: "/auth/password",
    summary: "Sign in with a password",
    token: "none",
    body: z.object({
      email: emailSchema,
      password: z
        .string("Enter your password.")
        .min(1)
        .max(limits.passwordMax, "That password is too long."),
      deviceName,
    }),
    response: tokenSchema,
  },
  appleNonce: {
    method: "POST",
    path: "/auth/apple/nonce",
    summary: "Get a single-use nonce to hand to Apple as it is",
    token: "none",
    response: z.object({ nonce: z.string() }),
  },
  withApple: {
    method: "POST",
    path: "/auth/apple",
    summary: "Sign in with an Apple identity token that carries such a nonce",
    token: "none",
    body: z.object({
      identityToken: z.string().min(1).max(8192),
      authorizationCode: z.string().min(1).max(1024).optional(),
      deviceName,
    }),
    response: tokenSchema,
  },
} as const satisfies Endpoints;
