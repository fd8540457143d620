import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitialContactForm, signUpFormSchema } from '@/components/auth/contact-form';
import { ContactField } from '@/components/auth/ContactField';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { openCodeEntry } from '@/components/auth/pending-challenge';
import { Button } from '@/components/ui';
import { ContentPageLinks } from '@/components/links/ContentPageLinks';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { requestSignUp } from '@/lib/api/auth';

export function SignUpScreen(): ReactElement {
  const schemaForm = useSchemaForm({
    schema: signUpFormSchema,
    defaultValues: { ...getInitialContactForm(), password: '' },
    onSubmit: async (values) => openCodeEntry('/verify', await requestSignUp(values), values),
  });

  return (
    <CredentialScreen
      icon="person-add-outline"
      title="Create your account"
      description="We’ll send a code to confirm it’s you. Nobody else sees your email or number."
      backHref="/sign-in"
      schemaForm={schemaForm}
      submitLabel="Send code"
    >
      <ContactField onSubmitEditing={() => schemaForm.form.setFocus('password')} />
      <PasswordField isNew onSubmitEditing={schemaForm.submit} />
      <Button
        label="I already have an account"
        variant="ghost"
        size="small"
        onPress={() => router.dismissTo('/sign-in')}
      />
      <View className="mt-auto pt-2">
        <ContentPageLinks caption="By creating an account, you agree to the Terms." />
      </View>
    </CredentialScreen>
  );
}
