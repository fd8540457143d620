import { describeUnavailability, type Listing } from '@semestay/contract/listings';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';
import { AddRoomButton } from '@/components/listing/AddRoomButton';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  ScrollBody,
  Section,
  showErrorToast,
  showToast,
  Spinner,
} from '@/components/ui';
import { fetchFlyerHtml } from '@/lib/api/listings';
import { isBrowser } from '@/lib/browser';
import { sharePdf } from '@/lib/share-pdf';
import { buildShareMessage } from './share-message';

function openMyListings(): void {
  router.dismissTo('/my-listings?group=published');
}

function copyText(text: string, confirmation: string): Promise<void> {
  return setStringAsync(text).then(() => showToast(confirmation), showErrorToast);
}

function MessageCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="label">
        A message for a group chat
      </AppText>
      <View className="rounded-control bg-raised p-3">
        <AppText selectable variant="label" className="font-regular">
          {message}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {!isBrowser && (
          <Button
            label="Send"
            icon="share-outline"
            size="small"
            className="grow"
            onPress={() => Share.share({ message }).catch(showErrorToast)}
          />
        )}
        <Button
          label="Copy message"
          icon="copy-outline"
          variant="soft"
          size="small"
          className="grow"
          onPress={() => copyText(message, 'Message copied')}
        />
      </View>
    </Card>
  );
}

interface ShareViewProps {
  listing: Listing;
  isJustPublished: boolean;
}

export function ShareView({ listing, isJustPublished }: ShareViewProps): ReactElement {
  const flyer = useMutation({
    mutationFn: async () => sharePdf(await fetchFlyerHtml(listing.id), 'Flyer'),
    onError: showErrorToast,
  });
  const footer = <Button label="Done" onPress={openMyListings} />;

  const unavailability = describeUnavailability(listing);
  if (unavailability) {
    return (
      <ScrollBody footer={footer}>
        <EmptyState
          illustration="home"
          title="Nothing to share right now"
          message={unavailability}
        />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody footer={footer}>
      <Section
        title={isJustPublished ? 'Your listing is live' : 'Get it seen'}
        description="Anyone can open the link without an account. It shows neither your address nor your name."
      />
      <MessageCard message={buildShareMessage(listing)} />
      <ListGroup>
        <ListRow
          icon="link-outline"
          label="Copy link"
          description="For a post, a story or an email"
          onPress={() => copyText(listing.shareUrl, 'Link copied')}
        />
        <ListRow
          icon="qr-code-outline"
          label="Print a flyer"
          description="One page with a QR code"
          trailing={flyer.isPending && <Spinner />}
          onPress={() => !flyer.isPending && flyer.mutate()}
        />
      </ListGroup>
      <AddRoomButton listing={listing} variant="ghost" />
    </ScrollBody>
  );
}
