import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getInitialContactForm, signInFormSchema } from '@/components/auth/contact-form';
import { ContactField } from '@/components/auth/ContactField';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { ContentPageLinks } from '@/components/links/ContentPageLinks';
import { Button, Notice } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signIn } from '@/lib/api/auth';
import { useSignInHintsStore } from '@/store/sign-in-hints';

export function SignInScreen(): ReactElement {
  const schemaForm = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { ...getInitialContactForm(), password: '' },
    onSubmit: signIn,
  });
  const signOutReason = useSignInHintsStore((state) => state.signOutReason);

  function openWithContact(href: '/reset' | '/sign-up'): void {
    const { password, ...typedContact } = schemaForm.form.getValues();
    useSignInHintsStore.setState({ typedContact });
    router.push(href);
  }

  return (
    <CredentialScreen
      title="Sign in"
      description="Your places, people and stays are waiting."
      schemaForm={schemaForm}
      submitLabel="Sign in"
    >
      {signOutReason && <Notice title="You were signed out" message={signOutReason} />}
      <ContactField onSubmitEditing={() => schemaForm.form.setFocus('password')} />
      <PasswordField onSubmitEditing={schemaForm.submit} />
      <Button
        label="Forgot password"
        variant="ghost"
        size="small"
        className="-mt-3 self-start px-1"
        onPress={() => openWithContact('/reset')}
      />
      <Button
        label="Create an account"
        variant="soft"
        className="mt-auto"
        onPress={() => openWithContact('/sign-up')}
      />
      <ContentPageLinks />
    </CredentialScreen>
  );
}
