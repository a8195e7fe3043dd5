export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success' | 'info';

export const toneColor = (tone: Tone) => (tone === 'neutral' ? 'muted' : tone);

// Tailwind finds only class names that are spelt out.
export const tintClass: Record<Tone, string> = {
  neutral: 'bg-field',
  accent: 'bg-accent-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
  success: 'bg-success-tint',
  info: 'bg-info-tint',
};

export const solidClass: Record<Tone, string> = {
  neutral: 'bg-muted',
  accent: 'bg-accent',
  danger: 'bg-danger',
  warning: 'bg-warning',
  success: 'bg-success',
  info: 'bg-info',
};

export const barClass: Record<Tone, string> = {
  ...solidClass,
  warning: 'bg-warning-bar',
  success: 'bg-success-bar',
};

export const toneIcon = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'alert-circle-outline',
  success: 'checkmark-done-outline',
} as const;
