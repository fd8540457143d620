import { useRef, type Ref } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { LabeledAction } from '@/components/ui';

interface SignatureShortcut {
  /** For a ScrollBody that ends with the signature form. */
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  signatureAction: LabeledAction;
}

export function useSignatureShortcut(): SignatureShortcut {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function scrollToSignature(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return { scrollRef, signatureAction: { label: 'Go to signature', onPress: scrollToSignature } };
}
