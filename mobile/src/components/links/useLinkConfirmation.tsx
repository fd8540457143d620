import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText, Card, ConfirmSheet } from '@/components/ui';
import type { WebLink } from '@/lib/web-links';
import { maxTitleFontScale } from '@/theme/tokens';

interface LinkConfirmation {
  confirmLink: (link: WebLink) => void;
  linkSheet: ReactElement | undefined;
}

/** Opens a link that another user wrote, after showing the host that it leads to. */
export function useLinkConfirmation(): LinkConfirmation {
  const [state, setState] = useState<{ link: WebLink; isOpen: boolean }>();

  return {
    confirmLink: (link) => setState({ link, isOpen: true }),
    linkSheet: state && (
      <ConfirmSheet
        isOpen={state.isOpen}
        onClose={() => setState({ ...state, isOpen: false })}
        title="Open this link?"
        message="It leaves Semestay. Never pay rent or type your Semestay password on another site."
        confirmLabel="Open link"
        onConfirm={() => Linking.openURL(state.link.url)}
      >
        <Card variant="raised" className="gap-1">
          <AppText variant="title" maxFontSizeMultiplier={maxTitleFontScale}>
            {state.link.host}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {state.link.url}
          </AppText>
        </Card>
      </ConfirmSheet>
    ),
  };
}
