import {
  getSignatureDisclosure,
  signatureInputSchema,
  type AgreementDraft,
  type BookingState,
  type SignatureInput,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ConnectionNotice } from '@/components/booking/ConnectionNotice';
import { Card, Checkbox, SubmitButton } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/lib/api/me';
import { useIsOnline } from '@/lib/connectivity';
import { playSuccessHaptic } from '@/lib/haptics';

interface SignatureFormProps {
  agreement: AgreementDraft;
  bookingState: BookingState;
  submitLabel: string;
  onSign: (signature: SignatureInput) => Promise<unknown>;
}

export function SignatureForm({
  agreement,
  bookingState,
  submitLabel,
  onSign,
}: SignatureFormProps): ReactElement {
  const profileName = useMe().data?.name;
  const isOnline = useIsOnline();
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: signatureInputSchema,
    defaultValues: { typedName: '', consent: false },
    onSubmit: async (signature) => {
      await onSign({ ...signature, expectedSha256: agreement.bodySha256 });
      playSuccessHaptic();
    },
  });
  const consent = useController({ control: form.control, name: 'consent' });

  return (
    <Card className="border-[1.5px] border-accent">
      <FormField
        control={form.control}
        name="typedName"
        label="Your full name"
        icon="create-outline"
        hint={profileName && `Type it as on your profile: ${profileName}`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Checkbox
        label="I agree to these terms"
        description={getSignatureDisclosure(bookingState)}
        value={consent.field.value}
        onChange={consent.field.onChange}
        error={consent.fieldState.error?.message}
      />
      <ConnectionNotice activity="Signing" />
      <SubmitButton
        label={submitLabel}
        error={submitError}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submit}
      />
    </Card>
  );
}
