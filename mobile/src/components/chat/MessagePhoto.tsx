import { toCardPhotoUrl } from '@semestay/contract/listings';
import { useState, type ReactElement } from 'react';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Photo, SpringPressable } from '@/components/ui';

export function MessagePhoto({ url }: { url: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SpringPressable aria-label="View photo" onPress={() => setIsOpen(true)} className="m-1 mb-0">
        <Photo url={toCardPhotoUrl(url)} className="h-48 rounded-tile bg-page" />
      </SpringPressable>
      <PhotoViewer urls={[url]} openIndex={isOpen ? 0 : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
