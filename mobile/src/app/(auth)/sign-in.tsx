import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { emptyContactForm, signInFormSchema } from '@/components/auth/contact-form';
import { ContactField } from '@/components/auth/ContactField';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signIn } from '@/lib/api/auth';

export default function SignInScreen(): ReactElement {
  const schemaForm = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { ...emptyContactForm, password: '' },
    onSubmit: signIn,
  });

  return (
    <CredentialScreen
      icon="log-in-outline"
      title="Sign in"
      description="Your places, people and stays are waiting."
      schemaForm={schemaForm}
      submitLabel="Sign in"
    >
      <ContactField onSubmitEditing={() => schemaForm.form.setFocus('password')} />
      <PasswordField onSubmitEditing={schemaForm.submit} />
      <Button
        label="Forgot password"
        variant="ghost"
        size="small"
        className="-mt-3 self-start px-1"
        onPress={() => router.push('/reset')}
      />
      <Button
        label="Create an account"
        variant="soft"
        className="mt-auto"
        onPress={() => router.push('/sign-up')}
      />
    </CredentialScreen>
  );
}
