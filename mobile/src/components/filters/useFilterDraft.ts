import { formatAmountInput, typedAmountSchema } from '@semestay/contract/core';
import { useState } from 'react';

/** State that starts again from `appliedValue` each time the sheet opens. */
export function useFilterDraft<Value>(
  appliedValue: Value,
  isOpen: boolean,
): [Value, (value: Value) => void] {
  const [draft, setDraft] = useState(appliedValue);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setDraft(appliedValue);
  }
  return [draft, setDraft];
}

interface AmountDraft {
  /** Undefined while the field is blank or invalid. */
  cents: number | undefined;
  fieldProps: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  clearText: () => void;
}

export function useAmountDraft(appliedCents: number | undefined, isOpen: boolean): AmountDraft {
  const appliedText = appliedCents === undefined ? '' : formatAmountInput(appliedCents);
  const [text, setText] = useFilterDraft(appliedText, isOpen);
  const result = text.trim() === '' ? undefined : typedAmountSchema.safeParse(text);
  return {
    cents: result?.data,
    fieldProps: { value: text, onChangeText: setText, error: result?.error?.issues[0]?.message },
    clearText: () => setText(''),
  };
}
