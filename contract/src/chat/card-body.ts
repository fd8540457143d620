const ITEM_PREFIX = '\n• ';
const ITEM_LINE_BREAK = '\n   ';

/** What a booking or viewing card shows. Its message holds this as plain text, in `body`. */
export interface CardContent {
  title: string;
  text: string;
  /** A list under `text`. An item may have several lines. */
  items?: string[];
}

export function formatCardDetail({ text, items = [] }: Omit<CardContent, 'title'>): string {
  return [text, ...items.map((item) => item.replaceAll('\n', ITEM_LINE_BREAK))].join(ITEM_PREFIX);
}

export function formatCardBody(content: CardContent): string {
  return `${content.title}\n${formatCardDetail(content)}`;
}

export function parseCardBody(body: string): Required<CardContent> {
  const [head = '', ...items] = body.split(ITEM_PREFIX);
  const [title = '', ...textLines] = head.split('\n');
  return {
    title,
    text: textLines.join('\n'),
    items: items.map((item) => item.replaceAll(ITEM_LINE_BREAK, '\n')),
  };
}
