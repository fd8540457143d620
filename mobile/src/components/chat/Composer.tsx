import { messageBodySchema } from '@semestay/contract/chat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar, BareInput, FieldError, IconButton } from '@/components/ui';
import { useDraftPhotoUploads } from '@/hooks/useDraftPhotoUploads';
import { getComposerKeyProps } from '@/lib/composer-keys';
import { listUploadedUrls } from '@/lib/photo-uploads';
import { chatDrafts } from '@/store/chat-drafts';
import { enqueueMessage } from '@/store/outbox';
import { photoDrafts } from '@/store/photo-drafts';
import { SharePlaceButton } from './SharePlaceButton';
import { StagedPhotos } from './StagedPhotos';

const MAX_STAGED_PHOTOS = 6;

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const text = chatDrafts.useDraft(threadId) ?? '';
  const uploads = useDraftPhotoUploads(threadId, MAX_STAGED_PHOTOS);

  const textError = messageBodySchema.safeParse(text).error?.issues[0]?.message;
  const hasContent = text.trim() !== '' || uploads.urls.length > 0;
  const canSend = hasContent && !textError && !uploads.isUploading && !uploads.hasFailed;

  // A second tap can come before the next render, so this reads only state that it clears at once.
  function sendDraft(): void {
    if (!canSend) return;
    const body = chatDrafts.getDraft(threadId)?.trim();
    const photoUrls = listUploadedUrls(photoDrafts.getDraft(threadId));
    chatDrafts.setDraft(threadId, undefined);
    uploads.resetPhotos();

    // The text becomes the caption of the last photo.
    const lastPhotoUrl = photoUrls.pop();
    for (const photoUrl of photoUrls) enqueueMessage({ threadId, photoUrl });
    if (body || lastPhotoUrl) enqueueMessage({ threadId, body, photoUrl: lastPhotoUrl });
  }

  return (
    <ActionBar>
      <StagedPhotos uploads={uploads} />
      <View className="flex-row items-end gap-2">
        <IconButton icon="image-outline" label="Add photos" onPress={uploads.pickPhotos} />
        <View className="min-h-12 flex-1 flex-row items-center rounded-card bg-raised">
          <BareInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={(value) => chatDrafts.setDraft(threadId, value || undefined)}
            className={`max-h-36 rounded-card pl-4 web:[field-sizing:content] ${text === '' ? 'pr-0' : 'pr-4'}`}
            {...getComposerKeyProps(sendDraft)}
          />
          {text === '' && <SharePlaceButton threadId={threadId} />}
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="solid"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      <FieldError message={textError} />
    </ActionBar>
  );
}
