import type { ReactElement } from 'react';
import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  Spinner,
  type IconName,
  useIsExtraLargeText,
} from '@/components/ui';
import { useInstrument, useInstrumentSetup, type InstrumentType } from '@/lib/api/payments';
import { useIsOnline } from '@/lib/connectivity';

const wordingByType: Record<InstrumentType, { icon: IconName; noun: string }> = {
  paymentMethod: { icon: 'card', noun: 'card or wallet' },
  payoutAccount: { icon: 'business', noun: 'payout account' },
};

interface InstrumentCardProps {
  type: InstrumentType;
  /** What the instrument is used for on this screen. */
  description: string;
}

function InstrumentDetails({ type, description }: InstrumentCardProps): ReactElement {
  const { icon, noun } = wordingByType[type];
  const isOnline = useIsOnline();
  const isStacked = useIsExtraLargeText();
  const { data, isFetching, refetch } = useInstrument(type);
  const setup = useInstrumentSetup(type);

  if (!data) {
    const retryButton = (
      <Button label="Retry" variant="ghost" size="small" isDisabled={!isOnline} onPress={refetch} />
    );
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        label={isFetching ? `Loading your ${noun}` : `Your ${noun} didn’t load`}
        trailing={isFetching ? <Spinner /> : retryButton}
      />
    );
  }

  const verb = data.label ? 'Change' : 'Add';
  const buttonProps = {
    label: verb,
    'aria-label': `${verb} ${noun}`,
    size: 'small',
    isLoading: setup.isPending,
    isDisabled: !isOnline,
    onPress: setup.mutate,
  } as const;
  const inlineButton = data.label ? (
    <Button {...buttonProps} variant="ghost" className="px-1" />
  ) : (
    <Button {...buttonProps} />
  );

  return (
    <>
      <ListRow
        icon={icon}
        tone={data.label ? 'neutral' : 'caution'}
        label={data.label ?? `No ${noun} yet`}
        description={description}
        trailing={!isStacked && inlineButton}
      />
      {isStacked && (
        <Button {...buttonProps} variant={data.label ? 'soft' : 'solid'} className="-mt-2 mb-2" />
      )}
      <ErrorNotice error={setup.error} />
    </>
  );
}

/** The user's card or payout account, with the button that adds or replaces it. */
export function InstrumentCard(props: InstrumentCardProps): ReactElement | null {
  const { isEnabled } = useInstrument(props.type);
  if (!isEnabled) return null;
  return (
    <Card className="py-2">
      <InstrumentDetails {...props} />
    </Card>
  );
}
