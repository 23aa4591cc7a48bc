import type { Logger } from "pino";
import type { Database } from "./db/database";
import type { SendLimit } from "./lib/sendLimit";
import type { AppleService } from "./ports/apple";
import type { Clock } from "./ports/clock";
import type { EventBus } from "./ports/events";
import type { MailService } from "./ports/mail";
import type { MediaStore } from "./ports/media";
import type { PushService } from "./ports/push";

/** All that an entry point hands to the server. */
export interface Dependencies extends Database {
  clock: Clock;
  log: Logger;
  events: EventBus;
  mail: MailService;
  media: MediaStore;
  push?: PushService;
  apple?: AppleService;
  sendLimit: SendLimit;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  /** The web origins whose pages may call the API. */
  allowedOrigins: readonly string[];
}
