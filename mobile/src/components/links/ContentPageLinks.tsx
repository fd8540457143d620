import {
  contentPageNames,
  contentPageTitles,
  type ContentPageName,
} from '@semestay/contract/operations';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SupportRow } from '@/components/booking/SupportContact';
import {
  AppText,
  ListGroup,
  ListRow,
  showErrorToast,
  SpringPressable,
  type IconName,
} from '@/components/ui';
import { useServices } from '@/lib/services';

const pageIcons: Record<ContentPageName, IconName> = {
  help: 'help-circle-outline',
  terms: 'document-text-outline',
  privacy: 'eye-off-outline',
};

/** The pages open in the system's browser sheet, so a half-filled form stays as it is. */
function useOpenContentPage(): (name: ContentPageName) => void {
  const { apiUrl } = useServices();
  return (name) => openBrowserAsync(`${apiUrl}/${name}`).catch(showErrorToast);
}

export function ContentPageRows(): ReactElement {
  const openPage = useOpenContentPage();
  return (
    <ListGroup title="About Semestay">
      {contentPageNames.map((name) => (
        <ListRow
          key={name}
          icon={pageIcons[name]}
          tone="note"
          label={contentPageTitles[name]}
          onPress={() => openPage(name)}
        />
      ))}
      <SupportRow />
    </ListGroup>
  );
}

export function ContentPageLinks({ caption }: { caption?: string }): ReactElement {
  const openPage = useOpenContentPage();
  return (
    <View className="-my-2 items-center">
      {caption ? (
        <AppText variant="caption" color="muted" className="text-center">
          {caption}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap justify-center">
        {contentPageNames.map((name) => (
          <SpringPressable
            key={name}
            onPress={() => openPage(name)}
            className="min-h-11 justify-center px-3"
          >
            <AppText variant="label" color="muted" className="font-medium underline">
              {contentPageTitles[name]}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}
