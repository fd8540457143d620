export const appearanceOptions = [
  {
    value: 'system',
    label: 'Automatic',
    description: 'Follows this device',
    icon: 'contrast-outline',
  },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;
