import type { CountryCode } from 'libphonenumber-js/min';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Field, Sheet, type SheetControlProps } from '@/components/ui';
import { useSignInHintsStore } from '@/store/sign-in-hints';
import { searchCountries } from './countries';

interface CountrySearchProps {
  onSelect: (code: CountryCode) => void;
}

function CountrySearch({ onSelect }: CountrySearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const countries = searchCountries(query);

  return (
    <>
      <Field
        label="Search"
        icon="search"
        placeholder="Name or code"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {countries.length === 0 && (
        <AppText color="muted" className="text-center">
          No country matches. Try its English name or calling code.
        </AppText>
      )}
      <View>
        {/* A plain Pressable: 245 animated rows would open slowly. */}
        {countries.map(({ code, name, callingCode }) => (
          <Pressable
            key={code}
            role="button"
            onPress={() => onSelect(code)}
            className="min-h-12 flex-row items-center gap-3 border-b border-hairline px-1 py-2 active:bg-raised"
          >
            <AppText className="flex-1">{name}</AppText>
            <AppText color="muted" className="font-medium">
              {callingCode}
            </AppText>
          </Pressable>
        ))}
      </View>
    </>
  );
}

export function CountryPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: SheetControlProps & CountrySearchProps): ReactElement {
  function selectCountry(code: CountryCode): void {
    useSignInHintsStore.setState({ country: code });
    onSelect(code);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Country or region" isTall>
      <CountrySearch onSelect={selectCountry} />
    </Sheet>
  );
}
