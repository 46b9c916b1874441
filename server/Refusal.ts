const REFUSALS = {
  'bad-key': [400, 'The install ID and the report ID must be lower-case UUIDs.'],
  'no-secret': [401, 'Send the install secret as "Authorization: Bearer <64 hex digits>".'],
  'not-owner': [403, 'This report belongs to another install.'],
  'no-report': [404, 'No such report has been uploaded.'],
  'no-route': [404, 'There is no such call.'],
  'no-length': [411, 'An upload needs a Content-Length.'],
  'too-large': [413, 'A report may be at most 50 MB.'],
  'not-pdf': [415, 'The body must be a whole PDF.'],
  'too-many': [429, 'Too many requests. Try again in a minute.'],
} as const;

/** A request that the server turns down, with a message that is safe to send. */
export class Refusal extends Error {
  readonly code: keyof typeof REFUSALS;
  readonly statusCode: number;

  constructor(code: keyof typeof REFUSALS) {
    const [statusCode, message] = REFUSALS[code];
    super(message);
    this.code = code;
    this.statusCode = statusCode;
  }
}
