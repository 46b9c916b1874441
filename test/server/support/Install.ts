import { createHash, randomBytes } from 'node:crypto';
import { request, type ClientRequest } from 'node:http';

export function pdfOf(byteLength: number): Buffer<ArrayBuffer> {
  const [header, trailer] = [Buffer.from('%PDF-1.4\n'), Buffer.from('\n%%EOF\n')];
  return Buffer.concat([header, randomBytes(byteLength - header.length - trailer.length), trailer]);
}

/** One install's calls, written from docs/server.md and sharing no code with the server or the app. */
export class Install {
  readonly secret = randomBytes(32).toString('hex');
  readonly headers = { authorization: `Bearer ${this.secret}` };
  readonly id = createHash('sha256')
    .update(this.secret)
    .digest('hex')
    .replace(
      /^(.{8})(.{4}).(.{3})(.)(.{3})(.{12}).*/,
      (_, a, b, c, variant, d, e) => `${a}-${b}-8${c}-${'89ab'[parseInt(variant, 16) % 4]}${d}-${e}`,
    );

  put(server: string, reportId: string, body: BodyInit, headers: object = this.headers): Promise<Response> {
    return fetch(`${server}/reports/${this.id}/${reportId}.pdf`, {
      method: 'PUT',
      headers: { 'content-type': 'application/pdf', ...headers },
      body,
    });
  }

  /** An upload whose body the caller writes; without a length it is chunked. */
  beginPut(server: string, reportId: string, byteLength?: number): ClientRequest {
    const headers = { ...this.headers, ...(byteLength && { 'content-length': byteLength }) };
    const url = `${server}/reports/${this.id}/${reportId}.pdf`;
    return request(url, { method: 'PUT', headers }).on('error', () => {});
  }

  link(server: string, reportId: string, headers: HeadersInit = this.headers): Promise<Response> {
    return fetch(`${server}/reports/${this.id}_${reportId}/link`, { method: 'POST', headers });
  }

  delete(server: string, reportId: string, headers: HeadersInit = this.headers): Promise<Response> {
    return fetch(`${server}/reports/${this.id}_${reportId}`, { method: 'DELETE', headers });
  }
}
