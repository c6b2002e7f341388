import { isAxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { RuleError } from '../domain/ruleError';

const appErrorSchema = z.object({
  kind: z.enum([
    // Our server was not reached: offline, a timeout or a captive portal.
    'network',
    // A 5xx status or a malformed body.
    'server',
    'unauthorized',
    'notFound',
    'rateLimited',
    // Any other 4xx status.
    'rejected',
    // A `RuleError`, whose message is written for the user.
    'rule',
    // A failure on the phone, such as a full disk.
    'local',
  ]),
  message: z.string(),
  errorCode: z.string().optional(),
  retryAfterS: z.number().optional(),
});

/** The serialisable form of every failure that reaches the store. */
export type AppError = z.infer<typeof appErrorSchema>;

const errorBodySchema = z.object({
  errorCode: z.string(),
  message: z.string(),
});

const KIND_BY_STATUS: Partial<Record<number, AppError['kind']>> = {
  401: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

/** A 2xx response whose body does not match the route's schema. */
export class MalformedResponseError extends Error {
  name = 'MalformedResponseError';
  response: AxiosResponse<unknown>;

  constructor(response: AxiosResponse<unknown>, cause: z.ZodError) {
    super(`response body does not match its schema: ${z.prettifyError(cause)}`);
    this.response = response;
  }
}

/** The API answers only in JSON, so a page below status 500 comes from a captive portal. */
function classifyUnexpectedResponse(
  { status, headers }: AxiosResponse<unknown>,
  message: string,
): AppError {
  const isHtml = String(headers['content-type']).includes('html');
  return { kind: isHtml && status < 500 ? 'network' : 'server', message };
}

function classifyErrorResponse(response: AxiosResponse<unknown>): AppError {
  const { status, headers, data } = response;
  const body = errorBodySchema.safeParse(data);
  // A proxy's own 401 or 404 must not sign the user out or detach a crawl.
  if (!body.success) {
    return classifyUnexpectedResponse(
      response,
      `status ${status} has no API error body`,
    );
  }
  const retryAfterS = Number(headers['retry-after']);
  return {
    kind: KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'rejected'),
    ...body.data,
    ...(retryAfterS > 0 && { retryAfterS }),
  };
}

/** Accepts anything thrown, including an `AppError` from `unwrap()`. */
export function classifyError(error: unknown): AppError {
  if (error instanceof RuleError) {
    return { kind: 'rule', message: error.message };
  }
  if (error instanceof MalformedResponseError) {
    return classifyUnexpectedResponse(error.response, error.message);
  }
  if (isAxiosError(error)) {
    return error.response
      ? classifyErrorResponse(error.response)
      : { kind: 'network', message: error.message };
  }
  const appError = appErrorSchema.safeParse(error);
  return appError.data ?? { kind: 'local', message: String(error) };
}

/**
 * Resolves with `refusal` when the server refuses the request itself, so that
 * repeating it cannot succeed. Any other failure still rejects.
 */
export async function catchRefusal<Body>(
  request: Promise<Body>,
): Promise<{ body: Body; refusal: null } | { refusal: AppError }> {
  try {
    return { body: await request, refusal: null };
  } catch (error) {
    const refusal = classifyError(error);
    if (refusal.kind === 'rejected' || refusal.kind === 'notFound') {
      return { refusal };
    }
    throw error;
  }
}
