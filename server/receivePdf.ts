import type { IncomingMessage } from 'node:http';
import { finished, Transform, type Readable } from 'node:stream';
import { Refusal } from './Refusal';

const MOST_BYTES = 50 * 1024 * 1024;
const HEADER = '%PDF-';
const TRAILER = '%%EOF';
/** PDF readers look this far from the end for the trailer. */
const TAIL_BYTES = 1024;

/** Fails in place of the last chunk unless the PDF is whole, so that the store never completes a bad one. */
function pdfCheck(byteLength: number): Transform {
  let head = '';
  let tail = '';
  let received = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, done): void {
      received += chunk.length;
      head += chunk.toString('latin1', 0, HEADER.length - head.length);
      tail = (tail + chunk.subarray(-TAIL_BYTES).toString('latin1')).slice(-TAIL_BYTES);
      const plausible = HEADER.startsWith(head) && (received < byteLength || tail.includes(TRAILER));
      if (plausible) done(null, chunk);
      else done(new Refusal('not-pdf'));
    },
  });
}

/** Streams a request's PDF to `keep` as it arrives, holding only a few chunks in memory. */
export async function receivePdf(
  request: IncomingMessage,
  keep: (body: Readable, byteLength: number) => Promise<void>,
): Promise<void> {
  const byteLength = Number(request.headers['content-length']);
  if (Number.isNaN(byteLength)) throw new Refusal('no-length');
  if (byteLength > MOST_BYTES) throw new Refusal('too-large');
  if (byteLength === 0) throw new Refusal('not-pdf');

  const body = request.pipe(pdfCheck(byteLength));
  finished(request, (broken) => broken && body.destroy(new Refusal('not-pdf')));
  try {
    await new Promise((resolve, reject) => {
      body.on('error', reject);
      keep(body, byteLength).then(resolve, reject);
    });
  } finally {
    // Android reads the answer only once it has sent everything, so the rest of a refused body is let pass.
    request.unpipe(body).resume();
  }
}
