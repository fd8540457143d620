import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { AppText, Icon } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';
import { Scene } from './Scene';

const escrowSteps = [
  { label: 'Pay', icon: 'card' },
  { label: 'Held', icon: 'lock-closed' },
  { label: 'Move in', icon: 'key' },
  { label: 'Released', icon: 'checkmark-done' },
] as const;

function EscrowSteps(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={escrowSteps.map((step) => step.label).join(', then ')}
      className="flex-row pb-2"
    >
      {escrowSteps.map(({ label, icon }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <View className="-mx-2 h-12 justify-center">
              <Icon name="arrow-forward" size={16} color="good" />
            </View>
          )}
          <View className="flex-1 items-center gap-1.5">
            <View className="h-12 w-12 items-center justify-center rounded-full bg-page">
              <Icon name={icon} size={22} color="good" />
            </View>
            <AppText variant="caption" isFixedSize className="font-bold">
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

/** A home inside a shield, above the path that the first payment takes. */
export function EscrowScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Scene height={220}>
        <Path
          d="M150 12c24 16 50 23 78 24v66c0 48-32 82-78 102-46-20-78-54-78-102V36c28-1 54-8 78-24Z"
          fill={colors.page}
        />
        <Path
          d="M150 30c19 11 40 18 62 21v51c0 38-24 66-62 84-38-18-62-46-62-84V51c22-3 43-10 62-21Z"
          fill={colors.good}
        />
        <Path d="M118 98l32-29 32 29v42h-64Z" fill={colors.page} />
        <Circle cx={150} cy={107} r={6} fill={colors.foreground} />
        <Path d="M150 110v14" strokeWidth={6} />
        <Path d="M262 56v14m-7-7h14M40 132v10m-5-5h10M44 52h.1M252 156h.1" stroke={colors.good} />
      </Scene>
      <EscrowSteps />
    </>
  );
}
