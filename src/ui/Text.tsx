import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorRole } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  const colors = useColors();
  return <NativeText style={[textStyles[variant], { color: colors[color] }, style]} {...props} />;
}

export function Heading(props: Props) {
  return <Text role="heading" variant="heading" {...props} />;
}

/** Small, quiet text: a hint, a subtitle or a footnote. */
export function Hint(props: Props) {
  return <Text variant="detail" color="muted" {...props} />;
}
