/** The public text pages. The server serves each at `/<name>`. */
export const contentPageNames = ['help', 'terms', 'privacy'] as const;
export type ContentPageName = (typeof contentPageNames)[number];

export const contentPageTitles: Record<ContentPageName, string> = {
  help: 'Help',
  terms: 'Terms',
  privacy: 'Privacy',
};
