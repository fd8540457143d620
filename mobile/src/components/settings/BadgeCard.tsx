import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { badgeStyles } from '@/components/profile/UserBadges';
import { AppText, Badge, Button, Card, IconTile } from '@/components/ui';

const statusBadges = {
  none: { label: 'Not yet', tone: 'neutral', icon: 'ellipse-outline' },
  pending: { label: 'Being checked', tone: 'caution', icon: 'time' },
  failed: { label: 'Did not pass', tone: 'bad', icon: 'alert-circle' },
  verified: { label: 'Confirmed', tone: 'good', icon: 'checkmark' },
} as const;

interface BadgeCardProps {
  kind: keyof typeof badgeStyles;
  title: string;
  description: string;
  status: keyof typeof statusBadges;
  link?: { label: string; href: Href };
  children?: ReactNode;
}

export function BadgeCard({
  kind,
  title,
  description,
  status,
  link,
  children,
}: BadgeCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile {...badgeStyles[kind]} />
        <AppText role="heading" className="grow font-bold">
          {title}
        </AppText>
        <Badge {...statusBadges[status]} className="self-center" />
      </View>
      <AppText variant="label" color="muted" className="font-regular">
        {description}
      </AppText>
      {link && (
        <Button
          label={link.label}
          variant={status === 'verified' ? 'outline' : 'soft'}
          size="small"
          onPress={() => router.push(link.href)}
        />
      )}
      {children}
    </Card>
  );
}
