import { bookingLimits, type ConditionPhase } from '@semestay/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PhotoUploadGrid } from '@/components/photos/PhotoUploadGrid';
import { DiscardGuard } from '@/components/ui';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { sendBookingCommand } from '@/lib/api/bookings';
import { SendPhotosButton } from './SendPhotosButton';

interface RoomPhotoUploaderProps {
  bookingId: string;
  phase: ConditionPhase;
}

export function RoomPhotoUploader({ bookingId, phase }: RoomPhotoUploaderProps): ReactElement {
  const uploads = usePhotoUploads({ maxCount: bookingLimits.photoCount });
  const save = useMutation({
    mutationFn: () =>
      sendBookingCommand(
        'POST /bookings/:id/condition-photos',
        { id: bookingId },
        { phase, photos: uploads.urls },
      ),
    onSuccess: () => uploads.resetPhotos(),
  });
  const hasPickedPhotos = uploads.photos.length > 0;

  return (
    <>
      <PhotoUploadGrid uploads={uploads} />
      {hasPickedPhotos && (
        <SendPhotosButton
          uploads={uploads}
          label="Save to the record"
          error={save.error}
          isLoading={save.isPending}
          onPress={save.mutate}
        />
      )}
      <DiscardGuard isDirty={hasPickedPhotos} />
    </>
  );
}
