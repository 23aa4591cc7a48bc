import { type Endpoint, type Parsed, pathTo, type Sent } from "@windowsill/shared/endpoint";
import { refusalSchema, refusals } from "@windowsill/shared/refusals";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { ImagePart } from "../ports/images";
import { CallFailure, unreachable } from "./failure";

const TIMEOUT_MS = 15_000;
const IMAGE_TIMEOUT_MS = 120_000;

/** The `id`, `query` and `body` that an endpoint takes. */
export type Args<E extends Endpoint> = (E["path"] extends `${string}:id${string}`
  ? { id: string }
  : { id?: undefined }) &
  (E extends { body: unknown } ? { body: Sent<E, "body"> } : { body?: undefined }) & {
    query?: Sent<E, "query">;
  };

/** A parameter that may be left out when nothing in it is required. */
export type Optionally<T> = Record<never, never> extends T ? [args?: T] : [args: T];

export type Reply<E> = Parsed<E, "response">;

type Extras = { image?: ImagePart; headers?: Record<string, string> };
export type AnyArgs = { id?: string; query?: object; body?: unknown } & Extras;

export interface Client {
  call<E extends Endpoint>(endpoint: E, ...args: Optionally<Args<E> & Extras>): Promise<Reply<E>>;
  /** `call`, for code that passes on arguments which were checked where they were written. */
  forward<E extends Endpoint>(endpoint: E, args?: AnyArgs): Promise<Reply<E>>;
  download(imageUrl: string): Promise<ArrayBuffer>;
}

export type Transport = Pick<AxiosRequestConfig, "adapter" | "env">;

type Options = {
  apiUrl: string;
  transport: Transport;
  token?: string;
  onReply?: (reply: unknown) => void;
  onFailure?: (failure: CallFailure) => void;
};

/** An error page from a proxy is no word from our server, unless it is about the size. */
function failureFrom(response: AxiosResponse | undefined): CallFailure {
  const refusal = refusalSchema.safeParse(response?.data);
  if (refusal.success) return new CallFailure(refusal.data);
  if (response?.status === 413) {
    return new CallFailure({ code: "too_large", message: refusals.too_large[1] });
  }
  if (response?.status === 404 && response.config.responseType === "arraybuffer") {
    return new CallFailure({ code: "not_found", message: refusals.not_found[1] });
  }
  return unreachable();
}

function formWith(image: ImagePart): FormData {
  const form = new FormData();
  // React Native's FormData takes a file's address where a browser's takes a Blob.
  form.append("image", image as Blob);
  return form;
}

export function createClient({ apiUrl, transport, token, onReply, onFailure }: Options): Client {
  // No default Content-Type: with a JSON one, axios would turn an upload into JSON.
  const http = axios.create({
    ...transport,
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function exchange<Data>(request: AxiosRequestConfig): Promise<Data> {
    try {
      return (await http.request<Data>(request)).data;
    } catch (error) {
      const failure = failureFrom(axios.isAxiosError(error) ? error.response : undefined);
      onFailure?.(failure);
      throw failure;
    }
  }

  async function forward<E extends Endpoint>(endpoint: E, args: AnyArgs = {}): Promise<Reply<E>> {
    const data = await exchange({
      method: endpoint.method,
      url: pathTo(endpoint, args.id ?? ""),
      params: args.query,
      headers: args.headers,
      data: args.image ? formWith(args.image) : args.body,
      timeout: args.image ? IMAGE_TIMEOUT_MS : TIMEOUT_MS,
    });
    const reply = endpoint.response?.safeParse(data);
    if (reply?.error) {
      throw new CallFailure({
        code: "unavailable",
        message: "The answer couldn’t be read. Try again, or update Windowsill.",
      });
    }
    onReply?.(reply?.data);
    return reply?.data as Reply<E>;
  }

  return {
    call: forward as Client["call"],
    forward,
    download: (url) => exchange({ url, responseType: "arraybuffer", timeout: IMAGE_TIMEOUT_MS }),
  };
}
