import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryState, showToast, SkeletonPage, type SheetControlProps } from '@/components/ui';
import { unreachableRefusal } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/connectivity';
import { downloadScreens, useScreens, type Screens } from '@/lib/screen-loader';

function ScreenDownload({ error }: { error: unknown }): ReactElement {
  const isOnline = useIsOnline();
  // It also tries while offline, since the browser may have the script in its cache.
  useEffect(() => void downloadScreens(), [isOnline]);
  const isPaused = Boolean(error) && !isOnline;

  return (
    <View className="flex-1 bg-page">
      <View className="w-full max-w-content flex-1 self-center">
        <QueryState
          query={{ data: undefined, error, isPaused, refetch: downloadScreens }}
          skeleton={<SkeletonPage />}
        >
          {() => null}
        </QueryState>
      </View>
    </View>
  );
}

/** The export `name` of screens/index.ts. Unlike React.lazy, it retries a failed download. */
export function deferScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  function DeferredScreen(props: object): ReactElement {
    const { screens, error } = useScreens();
    if (!screens) return <ScreenDownload error={error} />;
    const LoadedScreen = screens[name] as ComponentType;
    return <LoadedScreen {...props} />;
  }
  return DeferredScreen as Screens[Name];
}

function SheetDownload({ onClose }: Pick<SheetControlProps, 'onClose'>): null {
  const reportFailure = useEffectEvent(() => {
    showToast(unreachableRefusal.message, 'caution');
    onClose();
  });
  useEffect(() => {
    void downloadScreens().then((isDownloaded) => isDownloaded || reportFailure());
  }, []);
  return null;
}

/** As `deferScreen`, for a sheet of the first screen. It renders nothing until it first opens. */
export function deferSheet<Name extends keyof Screens>(name: Name): Screens[Name] {
  function DeferredSheet(props: SheetControlProps): ReactElement | null {
    const { screens } = useScreens();
    const [wasOpened, setWasOpened] = useState(props.isOpen);
    if (props.isOpen && !wasOpened) setWasOpened(true);

    if (!wasOpened) return null;
    if (!screens) return props.isOpen ? <SheetDownload onClose={props.onClose} /> : null;
    const LoadedSheet = screens[name] as ComponentType<SheetControlProps>;
    return <LoadedSheet {...props} />;
  }
  return DeferredSheet as Screens[Name];
}
