import { Text as NativeText, type TextProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { color, growth, typeface, type Tone, type Typeface } from '@/theme';

interface Props extends TextProps {
  face?: Typeface;
  tone?: Tone;
  /** Makes the text a heading of this level. */
  heading?: 1 | 2;
  align?: 'left' | 'center' | 'right';
}

export function Text({ face = 'body', tone = 'text', heading, align, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={growth.full}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[typeface[face], { color: color[tone], textAlign: align }, style]}
    />
  );
}

export function Eyebrow(props: Props) {
  return <Text face="eyebrow" tone="muted" {...props} />;
}

export function Caption(props: Props) {
  return <Text face="small" tone="muted" {...props} />;
}

export function ErrorText(props: Props & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="alert" face="small" tone="error" {...props} />;
}
