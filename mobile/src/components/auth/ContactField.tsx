import { contactLabels } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { SegmentedTabs } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import type { ContactFormValues } from './contact-form';
import { PhoneField } from './PhoneField';

const contactTabs = [
  { value: 'email', label: 'Email' },
  { value: 'phone', label: 'Phone' },
] as const;

interface ContactFieldProps {
  /** Hides the Email and Phone tabs. */
  isKindFixed?: boolean;
  onSubmitEditing: () => void;
}

/** Edits the `contactFormSchema` values of the surrounding CredentialScreen's form. */
export function ContactField({ isKindFixed, onSubmitEditing }: ContactFieldProps): ReactElement {
  const { control } = useFormContext<ContactFormValues>();
  const { field: kindField } = useController({ control, name: 'contactKind' });

  return (
    <>
      {!isKindFixed && (
        <View className="-mx-4 -mt-3">
          <SegmentedTabs tabs={contactTabs} value={kindField.value} onChange={kindField.onChange} />
        </View>
      )}
      {kindField.value === 'email' ? (
        <FormField
          control={control}
          name="email"
          kind="email"
          label={contactLabels.email}
          icon="mail-outline"
          placeholder="you@example.com"
          onSubmitEditing={onSubmitEditing}
        />
      ) : (
        <PhoneField onSubmitEditing={onSubmitEditing} />
      )}
    </>
  );
}
