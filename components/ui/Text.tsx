import { clsx } from 'clsx';
import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  title: 'font-heading text-[24px] leading-[30px]',
  heading: 'font-heading text-[18px] leading-[24px]',
  strong: 'font-subheading text-[15px] leading-[20px]',
  body: 'font-body text-[14px] leading-[21px]',
  label: 'font-label text-[13px] leading-[19px]',
  caption: 'font-body text-[12px] leading-[18px]',
  tag: 'font-label text-[12px] leading-[18px]',
};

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
      className={clsx(variants[variant], colors[color], className)}
      {...props}
    />
  );
});
