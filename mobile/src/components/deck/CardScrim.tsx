import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/useTheme';

/** Darkens the photo under its parent, and fades out over `fadeHeight` points above it. */
export const CardScrim = memo(function CardScrim({
  fadeHeight,
}: {
  fadeHeight: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <LinearGradient
        colors={[colors['scrim-clear'], colors.scrim]}
        style={{ height: fadeHeight, marginTop: -fadeHeight }}
      />
      <LinearGradient
        colors={[colors.scrim, colors['scrim-solid']]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});
