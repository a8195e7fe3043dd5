import { clsx } from 'clsx';
import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { largestTextScale } from '@/constants/fonts';

const variants = {
  title: 'font-heading text-24 leading-30',
  heading: 'font-heading text-18 leading-24',
  strong: 'font-subheading text-15 leading-20',
  body: 'font-body text-14 leading-21',
  label: 'font-label text-13 leading-19',
  caption: 'font-body text-12 leading-18',
  tag: 'font-label text-12 leading-18',
};

/** As in the systems' own apps, text that is large already grows less. */
const largestScales: Partial<Record<keyof typeof variants, number>> = { title: 1.35, heading: 1.7 };

const colors = {
  ink: 'text-ink',
  muted: 'text-muted',
  faint: 'text-faint',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  info: 'text-info',
  white: 'text-white',
};

export type TextColor = keyof typeof colors;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
}

export const Text = memo(function Text({
  variant = 'body',
  color = variant === 'caption' ? 'faint' : 'ink',
  className,
  ...props
}: Props) {
  const level = variant === 'strong' ? 3 : 2;
  return (
    <NativeText
      aria-level={props.role === 'heading' ? level : undefined}
      maxFontSizeMultiplier={largestScales[variant] ?? largestTextScale}
      className={clsx(variants[variant], colors[color], className)}
      {...props}
    />
  );
});
