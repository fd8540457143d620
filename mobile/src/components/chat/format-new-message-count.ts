export function formatNewMessageCount(count: number): string {
  return `${count} new ${count === 1 ? 'message' : 'messages'}`;
}
