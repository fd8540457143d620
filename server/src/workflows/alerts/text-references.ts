// Stored text never copies a name or a title, which would outlive a deletion. It holds these
// references, and the SQL function `resolve_references` replaces them for each reader.
// Their delimiters are Unicode noncharacters, which `createTextSchema` refuses in users' text.

export function referToUser(userId: string): string {
  return `\uFDD0user:${userId}\uFDD1`;
}

export function referToListing(listingId: string): string {
  return `\uFDD0listing:${listingId}\uFDD1`;
}
