import { useState, type ReactElement } from 'react';
import { Field, Sheet, type SheetControlProps } from '@/components/ui';
import { MyLocationRow, type PickedPlace } from './MyLocationRow';
import { PlaceResults } from './PlaceResults';

export type { PickedPlace };

const wordingByMode = {
  city: { title: 'Choose a city', label: 'City name', placeholder: 'Ann Arbor, Berlin, São Paulo' },
  anywhere: {
    title: 'Choose an area',
    label: 'City, campus or ZIP code',
    placeholder: 'Start typing a name',
  },
};

interface PlaceSearchProps {
  /** `anywhere` adds campuses and the device's location. */
  mode: keyof typeof wordingByMode;
  onSelect: (place: PickedPlace) => void;
}

function PlaceSearch({ mode, onSelect }: PlaceSearchProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const { label, placeholder } = wordingByMode[mode];
  return (
    <>
      <Field
        label={label}
        placeholder={placeholder}
        icon="search"
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        value={typedText}
        onChangeText={setTypedText}
      />
      {searchText === '' && mode === 'anywhere' && <MyLocationRow onSelect={onSelect} />}
      {searchText !== '' && (
        <PlaceResults
          searchText={searchText}
          hasCampuses={mode === 'anywhere'}
          onSelect={onSelect}
        />
      )}
    </>
  );
}

/** Closes itself after a selection. */
export function PlacePickerSheet({
  isOpen,
  onClose,
  mode,
  onSelect,
}: SheetControlProps & PlaceSearchProps): ReactElement {
  function selectPlace(place: PickedPlace): void {
    onSelect(place);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={wordingByMode[mode].title} isTall>
      <PlaceSearch mode={mode} onSelect={selectPlace} />
    </Sheet>
  );
}
