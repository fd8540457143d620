import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  DEDUCTION_REVIEW_DAYS,
  DEPOSIT_RETURN_DAYS,
  DISPUTE_WINDOW_HOURS,
  LAPSE_HOURS,
  PAYOUT_DELAY_DAYS,
  PROPOSAL_HOURS,
  REQUEST_TIMEOUT_DAYS,
} from '@semestay/contract/bookings';
import { splitAtAddressBreaks } from '@semestay/contract/core';
import {
  contentPageNames,
  contentPageTitles,
  type ContentPageName,
} from '@semestay/contract/operations';
import { LRUCache } from 'lru-cache';
import { Marked, type Token, type Tokens } from 'marked';
import type { Context } from '../../context';
import { html, Html } from './html';
import type { Page } from './layout';

const styles = `
main { gap: 12px; line-height: 1.5; }
h2 { margin-top: 16px; }
ol, ul { padding-left: 1.5em; }
li + li { margin-top: 8px; }
`;

/** Lets an email address wrap. `false` selects marked's default renderer. */
function renderEmailLink({ href, text }: Tokens.Link): string | false {
  if (href !== `mailto:${text}`) return false;
  const segments = splitAtAddressBreaks(text).map((segment) => html`<wbr />${segment}`);
  return html`<a href="${href}">${segments}</a>`.markup;
}

const marked = new Marked({ renderer: { link: renderEmailLink } });

// The key is the text itself, so an edited file is parsed again.
const tokensByMarkdown = new LRUCache<string, Token[]>({
  max: contentPageNames.length,
  memoMethod: (markdown) => marked.lexer(markdown),
});

/** Renders `CONTENT_DIR/<name>.md`. The operator writes that file, so its markup is trusted. */
export async function buildContentPage(context: Context, name: ContentPageName): Promise<Page> {
  const values: Record<string, string | number> = {
    supportEmail: context.settings.SUPPORT_EMAIL,
    supportResponseHours: context.settings.SUPPORT_RESPONSE_HOURS,
    requestDays: REQUEST_TIMEOUT_DAYS,
    lapseHours: LAPSE_HOURS,
    proposalHours: PROPOSAL_HOURS,
    disputeHours: DISPUTE_WINDOW_HOURS,
    payoutDelayDays: PAYOUT_DELAY_DAYS,
    depositReturnDays: DEPOSIT_RETURN_DAYS,
    deductionReviewDays: DEDUCTION_REVIEW_DAYS,
  };
  const template = await readFile(path.join(context.settings.CONTENT_DIR, `${name}.md`), 'utf8');
  const markdown = template.replace(/{{(\w+)}}/g, (placeholder, key: string) =>
    String(values[key] ?? placeholder),
  );
  const content = new Html(marked.parser(tokensByMarkdown.memo(markdown)));
  return { title: contentPageTitles[name], content, styles, isIndexable: true };
}
