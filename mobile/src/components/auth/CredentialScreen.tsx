import type { Href } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { PendingListingBanner } from '@/components/listing-share/PendingListingBanner';
import {
  AppText,
  Decoration,
  IconButton,
  IconTile,
  Logo,
  Screen,
  ScrollBody,
  SubmitButton,
  type IconName,
} from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigation';
import { SentCodeNotice } from './SentCodeNotice';

interface CredentialScreenProps<Input extends FieldValues, Output> {
  icon?: IconName;
  title: string;
  description: ReactNode;
  /** Without it the logo replaces the Back button. */
  backHref?: Href;
  schemaForm: SchemaForm<Input, Output>;
  submitLabel: string;
  children: ReactNode;
}

/** The frame of every form that takes a contact, a password or a code. */
export function CredentialScreen<Input extends FieldValues, Output>({
  icon,
  title,
  description,
  backHref,
  schemaForm: { form, submit, isSubmitting, submitError },
  submitLabel,
  children,
}: CredentialScreenProps<Input, Output>): ReactElement {
  // The error is pinned with the button, above an open keyboard, until the next edit.
  const [dismissedError, setDismissedError] = useState<unknown>(null);
  useEffect(
    () => form.watch(() => setDismissedError(submitError)).unsubscribe,
    [form, submitError],
  );

  const header = (
    <View className="min-h-16 flex-row items-center px-4">
      {backHref ? (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigateBack(backHref)} />
      ) : (
        <Logo />
      )}
    </View>
  );
  const footer = (
    <SubmitButton
      label={submitLabel}
      error={submitError === dismissedError ? null : submitError}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <Screen title={title} header={header} backHref={backHref}>
      <PendingListingBanner />
      <ScrollBody footer={footer}>
        {icon && (
          <Decoration>
            <IconTile icon={icon} size="large" />
          </Decoration>
        )}
        <View className="gap-2 pb-2">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="muted">{description}</AppText>
        </View>
        <SentCodeNotice />
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollBody>
    </Screen>
  );
}
