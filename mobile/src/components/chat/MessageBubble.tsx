import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLinkConfirmation } from '@/components/links/useLinkConfirmation';
import { Badge, useIsExtraLargeText } from '@/components/ui';
import { splitAtLinks } from '@/lib/web-links';
import { mergeClasses } from '@/theme/merge-classes';
import type { ChatRow } from './chat-rows';
import { LinkedText, LinkRows } from './MessageLinks';
import { MessageMeta } from './MessageMeta';
import { MessagePhoto } from './MessagePhoto';
import { SharedPlace } from './SharedPlace';

const storedStyle = { surfaceClass: 'bg-accent', text: 'on-accent', meta: 'on-accent' } as const;

const bubbleStyles = {
  received: { surfaceClass: 'bg-raised', text: 'foreground', meta: 'muted' },
  queued: { surfaceClass: 'bg-accent-wash', text: 'foreground', meta: 'accent' },
  refused: { surfaceClass: 'bg-bad-wash', text: 'foreground', meta: 'bad' },
  sent: storedStyle,
  read: storedStyle,
} as const;

interface MessageBubbleProps {
  row: ChatRow;
  onShowOptions: () => void;
}

export function MessageBubble({ row, onShowOptions }: MessageBubbleProps): ReactElement {
  const { kind, body, photoUrl, listingId } = row.content;
  const { surfaceClass, text, meta } = bubbleStyles[row.status ?? 'received'];
  const isOwn = row.status !== undefined;
  const { confirmLink, linkSheet } = useLinkConfirmation();
  const isExtraLargeText = useIsExtraLargeText();
  const segments = splitAtLinks(body);
  if (kind === 'erased') return <Badge icon="trash-outline" label="Message deleted" />;

  return (
    <View
      className={mergeClasses(
        'rounded-control',
        isExtraLargeText ? 'max-w-[95%]' : 'max-w-[85%]',
        isOwn ? 'rounded-br-md' : 'rounded-bl-md',
        kind !== 'text' && (isExtraLargeText ? 'w-96' : 'w-64'),
        surfaceClass,
      )}
    >
      {photoUrl ? <MessagePhoto url={photoUrl} /> : null}
      {listingId ? <SharedPlace listingId={listingId} /> : null}
      <Pressable
        role="button"
        accessibilityHint="Shows options for this message"
        disabled={isOwn && body === ''}
        onPress={onShowOptions}
        onLongPress={onShowOptions}
        className="gap-0.5 px-3.5 py-2 active:opacity-70"
      >
        {body ? <LinkedText segments={segments} color={text} onOpenLink={confirmLink} /> : null}
        <MessageMeta row={row} color={meta} />
      </Pressable>
      <LinkRows segments={segments} color={text} onOpenLink={confirmLink} />
      {linkSheet}
    </View>
  );
}
