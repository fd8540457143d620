import type { Alert } from './alerts';
import type { Message, MessageKind } from './messages';

const previewsByKind: Partial<Record<MessageKind, string>> = {
  photo: 'Sent a photo',
  listing: 'Shared a place',
  erased: 'Message deleted',
};

export function getMessagePreview({ kind, body }: Pick<Message, 'kind' | 'body'>): string {
  return body || (previewsByKind[kind] ?? '');
}

/** An account that has not finished Profile Setup has an empty name. */
export function getDisplayName(name: string): string {
  return name || 'Semestay member';
}

/** The alert takes the message's id, so that its push and its socket event show one banner. */
export function buildMessageAlert(
  message: Pick<Message, 'id' | 'threadId' | 'kind' | 'body'>,
  senderName: string,
): Alert {
  return {
    id: message.id,
    category: 'message',
    title: getDisplayName(senderName),
    body: getMessagePreview(message),
    path: `/chat/${message.threadId}`,
  };
}
