import type { RefusalError } from '../../refusal-error';
import type { Page } from './layout';
import { buildMessagePage, renderLinkButton } from './parts';

const notFoundMessage = {
  title: 'We can’t find that page',
  text: 'The link may be incomplete, or what it led to is gone.',
};

export function buildErrorPage({ status, message }: RefusalError): Page {
  return buildMessagePage({
    ...(status === 404 ? notFoundMessage : { title: 'That didn’t work', text: message }),
    status,
    action: renderLinkButton('/app', 'Open Semestay'),
  });
}
