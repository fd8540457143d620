import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, Icon, SpringPressable, WrappedAddresses } from '@/components/ui';
import type { TextSegment, WebLink } from '@/lib/web-links';
import type { ColorName } from '@/theme/tokens';

const MAX_LINK_ROWS = 3;

interface MessageLinksProps {
  segments: TextSegment[];
  color: ColorName;
  onOpenLink: (link: WebLink) => void;
}

export function LinkedText({ segments, color, onOpenLink }: MessageLinksProps): ReactElement {
  return (
    <AppText color={color}>
      {segments.map(({ text, link }, index) =>
        link ? (
          <Text key={index} className="underline" onPress={() => onOpenLink(link)}>
            <WrappedAddresses text={text} />
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

/** Full-size targets for a message's links. A screen reader cannot reach the ones inside its text. */
export function LinkRows({ segments, color, onOpenLink }: MessageLinksProps): ReactElement[] {
  const links = segments.flatMap(({ link }) => link ?? []).slice(0, MAX_LINK_ROWS);
  return links.map((link, index) => (
    <SpringPressable
      key={index}
      aria-label={`Open ${link.host}`}
      onPress={() => onOpenLink(link)}
      className="min-h-11 flex-row items-center gap-2 border-t border-hairline px-3.5 py-1"
    >
      <Icon name="open-outline" size={16} color={color} />
      <AppText variant="label" color={color} className="min-w-0 shrink">
        {link.host}
      </AppText>
    </SpringPressable>
  ));
}
