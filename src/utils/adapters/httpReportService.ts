import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { AppError, asAppError } from '../ports/AppError';
import type { Install, ReportService } from '../ports/ReportService';

const NO_PROGRESS_MS = 30_000;

const uploadSchema = z.object({ remoteKey: z.string() });
const linkSchema = z.object({ shareUrl: z.string().regex(/^https?:\/\/\S+$/), expiresAt: z.iso.datetime() });

function problemOf(cause: unknown): AppError {
  const status = isAxiosError(cause) ? cause.response?.status : undefined;
  if (!status) return new AppError('upload/unreachable', { cause });
  if (status === 413) return new AppError('upload/too-large', { cause });
  if (status === 429 || status >= 500) return new AppError('upload/busy', { cause });
  return new AppError('upload/refused', { cause, detail: String(status) });
}

function isNotFound(error: unknown): boolean {
  return asAppError(error).detail === '404';
}

/** Null for a build that was given no server. */
export function createHttpReportService(baseURL: string | undefined): ReportService | null {
  if (!baseURL) return null;

  async function call<Answer>(
    { secret }: Install,
    request: AxiosRequestConfig,
    answer: z.ZodType<Answer>,
    onProgress?: (share: number) => void,
  ): Promise<Answer> {
    // Axios's own timeout covers the whole transfer, and would cut off a slow but healthy upload.
    const stall = new AbortController();
    let timer = setTimeout(() => stall.abort(), NO_PROGRESS_MS);
    try {
      const { data } = await axios.request({
        ...request,
        baseURL,
        headers: { ...request.headers, Authorization: `Bearer ${secret}` },
        signal: stall.signal,
        onUploadProgress: ({ progress = 0 }) => {
          clearTimeout(timer);
          timer = setTimeout(() => stall.abort(), NO_PROGRESS_MS);
          onProgress?.(progress);
        },
      });
      return answer.parse(data);
    } catch (cause) {
      throw stall.signal.aborted ? new AppError('upload/timeout', { cause }) : problemOf(cause);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    upload: (install, reportId, pdf, onProgress) => {
      const url = `/reports/${install.id}/${reportId}.pdf`;
      // Given a view, axios would send the whole buffer behind it.
      const data = new Uint8Array(pdf).buffer;
      const headers = { 'Content-Type': 'application/pdf' };
      return call(install, { method: 'PUT', url, data, headers }, uploadSchema, onProgress);
    },
    link: (install, remoteKey) =>
      call(install, { method: 'POST', url: `/reports/${remoteKey}/link` }, linkSchema).catch(
        (cause: unknown) => {
          throw isNotFound(cause) ? new AppError('upload/missing', { cause }) : cause;
        },
      ),
    remove: async (install, remoteKey) => {
      await call(install, { method: 'DELETE', url: `/reports/${remoteKey}` }, z.literal('')).catch(
        (cause: unknown) => {
          if (!isNotFound(cause)) throw cause;
        },
      );
    },
  };
}
