import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import type { Formatter } from '../../i18n/Formatter';
import { parseDate } from '../../i18n/parseDate';
import type { ReportText } from './Report';
import { REPORT_LIMITS } from './ReportContent';
import type { ReportDraft } from './ReportDraft';

interface ValidationResult {
  /** Null if `errors` is not empty. */
  readonly text: ReportText | null;
  /** Messages by field, such as `title`, `items` or `items.2.comment`. */
  readonly errors: Partial<Record<string, string>>;
}

function createDraftSchema(format: Formatter): z.ZodType<ReportText> {
  const { t } = format;
  const createTextSchema = (limit: number): z.ZodString =>
    z.string().trim().max(limit, t('reports.problems.tooLong', { limit }));

  const date = z.string().transform((text, context) => {
    const parsed = parseDate(text, format.language);
    if (parsed.kind === 'date') return formatISO(parsed.date, { representation: 'date' });
    context.addIssue(
      parsed.kind === 'ambiguous'
        ? t('reports.problems.ambiguousDate', {
            first: format.date(parsed.first),
            second: format.date(parsed.second),
          })
        : t(`reports.problems.${parsed.kind}Date`),
    );
    return z.NEVER;
  });
  const comment = createTextSchema(REPORT_LIMITS.comment).refine(
    (text) => text.split(/\r\n?|\n/).length <= REPORT_LIMITS.commentLines,
    t('reports.problems.tooManyLines', { limit: REPORT_LIMITS.commentLines }),
  );

  return z.object({
    title: createTextSchema(REPORT_LIMITS.title).min(1, t('reports.problems.noTitle')),
    client: createTextSchema(REPORT_LIMITS.party),
    site: createTextSchema(REPORT_LIMITS.party),
    inspector: createTextSchema(REPORT_LIMITS.party),
    date,
    items: z
      .array(z.object({ captureId: z.string(), comment }))
      .min(1, t('reports.problems.noItems'))
      .max(REPORT_LIMITS.items, t('reports.problems.tooManyItems', { limit: REPORT_LIMITS.items })),
  });
}

export function validateDraft(draft: ReportDraft, format: Formatter): ValidationResult {
  const { data = null, error } = createDraftSchema(format).safeParse(draft);
  const errors = (error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]);
  return { text: data, errors: Object.fromEntries(errors) };
}
