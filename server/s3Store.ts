import { Readable } from 'node:stream';
import type { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { PdfStore } from './PdfStore';
import type { Settings } from './readSettings';

const LINK_KEY = 'x-amz-meta-link-key';
/** For calls without a body either way; well inside the 30 s that the app waits. */
const ANSWER_MS = 10_000;

async function failure(response: Response): Promise<Error> {
  await response.body?.cancel();
  return Object.assign(new Error(`The store answered ${response.status}`), { code: `S3_${response.status}` });
}

async function found(response: Response): Promise<boolean> {
  if (response.ok) return true;
  const error = await failure(response);
  if (response.status !== 404) throw error;
  return false;
}

/** Rejects unless the keys open the bucket, so that a wrong setting shows at start-up. */
export async function openS3Store(settings: Settings): Promise<PdfStore> {
  const s3 = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
    service: 's3',
    retries: 2,
  });
  const bucketUrl = `${settings.S3_ENDPOINT}/${settings.S3_BUCKET}`;
  const urlOf = (name: string): string => `${bucketUrl}/reports/${name}.pdf`;
  const ask = (method: string, url: string): Promise<Response> =>
    s3.fetch(url, { method, signal: AbortSignal.timeout(ANSWER_MS) });

  const bucketAnswer = await ask('HEAD', bucketUrl);
  if (!bucketAnswer.ok) throw await failure(bucketAnswer);

  return {
    async put(name, { linkKey, byteLength, body }) {
      const { url, method, headers } = await s3.sign(urlOf(name), {
        method: 'PUT',
        headers: {
          'content-type': 'application/pdf',
          'content-length': `${byteLength}`,
          [LINK_KEY]: linkKey,
        },
      });
      // A stream cannot be sent twice, so this call is not retried. If fetch could follow a redirect, it
      // would keep a copy of the whole body for that.
      const upload = { method, headers, body, duplex: 'half', redirect: 'error', window: null };
      const response = await fetch(url, upload as unknown as RequestInit);
      if (!response.ok) throw await failure(response);
    },

    async get(name) {
      // A compressed answer's length would not be the PDF's.
      const response = await s3.fetch(urlOf(name), { headers: { 'accept-encoding': 'identity' } });
      if (!(await found(response))) return null;
      const linkKey = response.headers.get(LINK_KEY);
      if (!linkKey) throw await failure(response);
      return {
        linkKey,
        byteLength: Number(response.headers.get('content-length')),
        body: Readable.fromWeb(response.body as NodeReadableStream),
      };
    },

    async linkKeyOf(name) {
      const response = await ask('HEAD', urlOf(name));
      return (await found(response)) ? response.headers.get(LINK_KEY) : null;
    },

    async remove(name) {
      await found(await ask('DELETE', urlOf(name)));
    },
  };
}
