import { codeRules } from '@semestay/contract/accounts';
import { normalizePastedText } from '@semestay/contract/core';
import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { AppText, FieldLayout } from '@/components/ui';
import { getFieldBoxClass } from '@/components/ui/FieldLayout';
import { updateSentCode } from '@/store/sent-code';
import { mergeClasses } from '@/theme/merge-classes';
import { maxTitleFontScale } from '@/theme/tokens';
import { ResendCodeButton } from './ResendCodeButton';

interface ChallengeCodeFieldProps {
  challengeId: string;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: () => void;
}

/** Edits the `code` value of the surrounding CredentialScreen's form. */
export function ChallengeCodeField({
  challengeId,
  onComplete,
}: ChallengeCodeFieldProps): ReactElement {
  const { control, setValue, clearErrors, resetField } = useFormContext<{ code: string }>();
  const { field, fieldState } = useController({ control, name: 'code' });
  const error = fieldState.error?.message;

  useEffect(() => {
    updateSentCode({ isEntryOpen: true });
    return () => updateSentCode({ isEntryOpen: false });
  }, []);

  function changeCode(typed: string): void {
    const code = normalizePastedText(typed).replace(/\D/g, '').slice(0, codeRules.digitCount);
    if (code === field.value) return;
    // field.onChange would revalidate, and show an error for every partly retyped code.
    setValue('code', code);
    clearErrors('code');
    if (code.length === codeRules.digitCount) onComplete();
  }

  return (
    <>
      <FieldLayout label="Code" error={error}>
        <CodeField
          ref={field.ref}
          aria-label="Code"
          aria-invalid={Boolean(error)}
          autoFocus
          inputMode="numeric"
          textContentType="oneTimeCode"
          cellCount={codeRules.digitCount}
          // The default length limit would cut a code that is pasted with spaces.
          maxLength={undefined}
          value={field.value}
          onChangeText={changeCode}
          rootStyle={{ gap: 8 }}
          textInputStyle={{ color: 'transparent' }}
          renderCell={({ index, symbol, isFocused }) => (
            <View
              key={index}
              aria-hidden
              className={mergeClasses(
                getFieldBoxClass(isFocused, error),
                'min-h-16 flex-1 justify-center px-0',
              )}
            >
              <AppText variant="price" maxFontSizeMultiplier={maxTitleFontScale}>
                {symbol}
              </AppText>
            </View>
          )}
        />
      </FieldLayout>
      <ResendCodeButton challengeId={challengeId} onResent={() => resetField('code')} />
    </>
  );
}
