import type { FastifyInstance } from 'fastify';
import { GONE_PAGE } from './gonePage';
import { newLinkKey, readLinkToken, writeLinkToken } from './linkToken';
import { ownedReport } from './ownedReport';
import type { PdfStore, StoredPdf } from './PdfStore';
import { receivePdf } from './receivePdf';
import { Refusal } from './Refusal';

const LINK_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export interface RouteOptions {
  readonly store: PdfStore;
  /** What links start with. It is a setting because a request's Host header is the caller's word. */
  readonly publicUrl: string;
  readonly nowMs?: () => number;
}

interface ByIds {
  Params: { installId: string; reportId: string };
}

interface ByKey {
  Params: { remoteKey: string };
}

export async function reportRoutes(
  app: FastifyInstance,
  { store, publicUrl, nowMs = Date.now }: RouteOptions,
): Promise<void> {
  // A body is judged by its bytes whatever its declared type, and is left unread for receivePdf to stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put<ByIds>('/reports/:installId/:reportId.pdf', async ({ params, headers, raw }) => {
    const remoteKey = `${params.installId}_${params.reportId}`;
    const name = ownedReport(remoteKey, headers.authorization);
    await receivePdf(raw, async (body, byteLength) => {
      // Keeping the key makes links already handed out serve the corrected report.
      const linkKey = (await store.linkKeyOf(name)) ?? newLinkKey();
      await store.put(name, { linkKey, byteLength, body });
    });
    return { remoteKey };
  });

  app.post<ByKey>('/reports/:remoteKey/link', async ({ params, headers }) => {
    const name = ownedReport(params.remoteKey, headers.authorization);
    const linkKey = await store.linkKeyOf(name);
    if (!linkKey) throw new Refusal('no-report');
    const expiresAtMs = nowMs() + LINK_LIFE_MS;
    return {
      shareUrl: `${publicUrl}/r/${writeLinkToken(name, expiresAtMs, linkKey)}`,
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
  });

  app.delete<ByKey>('/reports/:remoteKey', async ({ params, headers }, reply) => {
    await store.remove(ownedReport(params.remoteKey, headers.authorization));
    return reply.code(204).send();
  });

  async function linkedPdf(token: string): Promise<StoredPdf | null> {
    const link = readLinkToken(token);
    if (!link || link.expiresAtMs <= nowMs()) return null;
    const pdf = await store.get(link.name);
    if (pdf && link.isSignedWith(pdf.linkKey)) return pdf;
    pdf?.body.destroy();
    return null;
  }

  app.get<{ Params: { token: string } }>('/r/:token', async ({ params }, reply) => {
    const pdf = await linkedPdf(params.token);
    reply.headers({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-robots-tag': 'noindex',
    });
    if (!pdf) return reply.code(410).type('text/html; charset=utf-8').send(GONE_PAGE);
    return reply
      .type('application/pdf')
      .header('content-length', pdf.byteLength)
      .header('content-disposition', 'inline; filename="kelvmark-report.pdf"')
      .send(pdf.body);
  });
}
