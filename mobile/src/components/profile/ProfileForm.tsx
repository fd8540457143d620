import type { User } from '@semestay/contract/accounts';
import { useState, type ReactElement } from 'react';
import { SendPhotosButton } from '@/components/room-photos/SendPhotosButton';
import { DiscardGuard, Notice, ScrollBody } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { usePhotoUploads } from '@/hooks/usePhotoUploads';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { updateProfile } from '@/lib/api/me';
import { ChangeTracker } from '@/lib/change-tracker';
import { hasPhotoChanges } from '@/lib/photo-uploads';
import { GenderField } from './GenderField';
import { profileFormSchema, toProfileFormValues } from './profile-form';
import { ProfilePhotoField } from './ProfilePhotoField';
import { RoommateFields } from './RoommateFields';

interface ProfileFormProps {
  user: User;
  submitLabel: string;
  onSaved: () => void;
}

function listPhotoUrls({ photoUrl }: User): string[] {
  return photoUrl ? [photoUrl] : [];
}

/** A screen body, for Profile Setup and for Edit profile. */
export function ProfileForm({ user, submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const [savedUser, setSavedUser] = useState(user);
  const [changeTracker] = useState(() => new ChangeTracker());
  const uploads = usePhotoUploads({ maxCount: 1, initialUrls: listPhotoUrls(user) });

  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: toProfileFormValues(user),
    onSubmit: async (fields) => {
      const patch = { ...fields, photoUrl: uploads.urls[0] ?? null };
      const updatedUser = await updateProfile(changeTracker.pickChangedFields(patch, savedUser));
      setSavedUser(updatedUser);
      form.reset(toProfileFormValues(updatedUser));
      uploads.resetPhotos(listPhotoUrls(updatedUser));
      onSaved();
    },
  });
  const { control } = form;
  const name = form.watch('name');
  const isDirty =
    form.formState.isDirty || hasPhotoChanges(uploads.photos, listPhotoUrls(savedUser));
  const willResetIdCheck = user.badges.idVerified && name.trim() !== user.name;

  const footer = (
    <SendPhotosButton
      uploads={uploads}
      label={submitLabel}
      error={submitError}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <ScrollBody footer={footer}>
      <ProfilePhotoField uploads={uploads} />
      <FormField
        control={control}
        name="name"
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        hint="As on your ID. You’ll sign agreements with it."
      />
      {willResetIdCheck && (
        <Notice
          tone="caution"
          message="A new name removes your ID badge, and payouts are held until you verify again."
        />
      )}
      <RoommateFields control={control} />
      <FormField
        control={control}
        name="school"
        label="School (optional)"
        icon="school-outline"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="bio"
        kind="multiline"
        label="Bio (optional)"
        placeholder="What you study or do, and what you’re like to live with"
      />
      <GenderField control={control} />
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </ScrollBody>
  );
}
