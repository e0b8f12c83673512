/** What nodemailer tells of a failure. */
interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/**
 * - `bad_mailbox`: the address does not exist, and never will take mail.
 * - `refused`: the server turned this message down for another reason, which may pass.
 * - `outage`: no message would have gone.
 */
type Reason = 'bad_mailbox' | 'refused' | 'outage';

const ENHANCED_STATUS = /^\d{3}[ -]#?([245]\.\d{1,3}\.\d{1,3})\b/;
/** RFC 3463 and 7505: no such mailbox or domain, bad syntax, moved, takes no mail, disabled. */
const BAD_MAILBOX_STATUS = /^5\.(1\.([1236]|10)|2\.1)$/;
/** For servers that give no enhanced status, or one that says nothing. */
const BAD_MAILBOX_TEXT =
  /no such|unknown (user|recipient|mailbox)|(user|recipient) unknown|does(n't| not) exist|(user|recipient|mailbox) (not found|unavailable)|(invalid|bad) (recipient|mailbox)|unroute?able/i;
const VAGUE_STATUS = /^5\.[015]\.0$/;

/** Servers also answer a recipient with their refusal to relay, or of the sender. */
function blamesMailbox(response: string, status?: string): boolean {
  const text = response.replace(/\S*@\S*/g, '');
  if (/sender/i.test(text)) return false;
  return status && !VAGUE_STATUS.test(status)
    ? BAD_MAILBOX_STATUS.test(status)
    : BAD_MAILBOX_TEXT.test(text) && !/relay/i.test(text);
}

export class MailFailure extends Error {
  readonly reason: Reason;
  /** For the log, so without the reply's text, which quotes addresses: "EENVELOPE RCPT TO 554 5.7.1". */
  readonly code: string;

  constructor(cause: unknown) {
    super('The mail was not sent', { cause });
    const { code, command, response = '', responseCode } = cause as SmtpError;
    const status = ENHANCED_STATUS.exec(response)?.[1];
    this.code = [code, command, responseCode, status].filter(Boolean).join(' ');
    if (!responseCode || (command !== 'RCPT TO' && command !== 'DATA')) {
      this.reason = 'outage';
    } else if (
      command === 'RCPT TO' &&
      responseCode >= 500 &&
      blamesMailbox(response, status)
    ) {
      this.reason = 'bad_mailbox';
    } else {
      this.reason = 'refused';
    }
  }
}
