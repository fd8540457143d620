import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { isBrowser } from '@/lib/browser';

const explanations = {
  photos: {
    title: 'Photo access is off',
    reason: 'Semestay needs it to add the photos you choose, and looks at no others.',
  },
  location: {
    title: 'Location access is off',
    reason: 'Semestay reads your location once, to measure distances.',
  },
};

interface PermissionNoticeProps {
  permission: keyof typeof explanations;
}

/** Explains a denied permission. A browser has no settings page that a site may open. */
export function PermissionNotice({ permission }: PermissionNoticeProps): ReactElement {
  const { title, reason } = explanations[permission];
  return (
    <Notice
      tone="caution"
      title={title}
      message={`${reason} You can allow it in ${isBrowser ? 'your browser’s site settings' : 'Settings'}.`}
      action={isBrowser ? undefined : { label: 'Open Settings', onPress: openSettings }}
    />
  );
}
