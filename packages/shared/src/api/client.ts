import axios, { type AxiosResponse } from "axios";
import type * as z from "zod";

import { MINUTE_MS, SECOND_MS } from "../durations";
import type { Endpoint } from "./endpoint";
import { createError, errorBodySchema, isAccessError, RequestError } from "./errors";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

type JsonEndpoint = Endpoint & { response: z.ZodType };

interface RequestFields {
  id?: string;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

type RequestInput<E extends Endpoint> = RequestFields &
  (E["path"] extends `${string}:id${string}` ? { id: string } : unknown) &
  (E extends { query: infer Query } ? { query?: z.input<Query> } : unknown) &
  (E extends { body: infer Body }
    ? { body: Body extends "bytes" ? ArrayBuffer : z.input<Body> }
    : unknown);

export interface ApiClient {
  sendRequest<E extends JsonEndpoint>(
    endpoint: E,
    input: RequestInput<E>,
  ): Promise<z.output<E["response"]>>;
  downloadMedia(mediaUrl: string): Promise<ArrayBuffer>;
}

export interface Credentials {
  token: string;
  practiceId?: string;
}

interface ApiClientOptions {
  serverUrl: string;
  credentials?: Credentials;
  onAccessLost?: (error: RequestError) => void;
}

/** A response in any other format came from a proxy or a captive portal, not from the server. */
function parseErrorResponse(response: AxiosResponse<unknown>): RequestError {
  const body = errorBodySchema.safeParse(response.data);
  return body.success
    ? new RequestError({ status: response.status, ...body.data })
    : createError("unreachable");
}

/** Every failure is thrown as a `RequestError`. */
export function createApiClient({
  serverUrl,
  credentials,
  onAccessLost,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    validateStatus: null,
    headers: credentials && {
      Authorization: `Bearer ${credentials.token}`,
      "X-Practice-Id": credentials.practiceId,
    },
  });
  http.interceptors.response.use(null, () => Promise.reject(createError("unreachable")));

  return {
    async sendRequest<E extends JsonEndpoint>(endpoint: E, input: RequestFields) {
      const isUpload = endpoint.body === "bytes";
      const response = await http.request<unknown>({
        method: endpoint.method,
        url: `/api${endpoint.path.replace(":id", encodeURIComponent(input.id ?? ""))}`,
        params: input.query,
        data: input.body,
        signal: input.signal,
        headers: isUpload ? { "Content-Type": "application/octet-stream" } : {},
        timeout: isUpload ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        onUploadProgress: input.onProgress && ((event) => input.onProgress?.(event.progress ?? 0)),
      });
      if (response.status >= 300) {
        const error = parseErrorResponse(response);
        if (isAccessError(error)) onAccessLost?.(error);
        throw error;
      }
      const result = endpoint.response.safeParse(response.data);
      if (!result.success) throw createError("unreachable");
      return result.data as z.output<E["response"]>;
    },

    async downloadMedia(mediaUrl) {
      const response = await http.get<ArrayBuffer>(mediaUrl, {
        responseType: "arraybuffer",
        timeout: TRANSFER_TIMEOUT_MS,
      });
      if (response.status !== 200) throw createError("not_found");
      return response.data;
    },
  };
}
