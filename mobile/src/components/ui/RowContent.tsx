import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const rowClass = 'min-h-14 flex-row items-center gap-3 rounded-tile py-2.5';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon tile and text that list, switch, checkbox and radio rows share. */
export function RowContent({ label, description, icon, tone }: RowContentProps): ReactElement {
  return (
    <>
      {icon && (
        <Decoration>
          <IconTile icon={icon} tone={tone} />
        </Decoration>
      )}
      <View className="flex-1 gap-0.5">
        <AppText color={tone === 'bad' ? 'bad' : 'foreground'} className="font-medium">
          {label}
        </AppText>
        {description ? (
          <AppText variant="label" color="muted" className="font-regular">
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}
