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

/** A tab's title. It is already large, so it does not grow with the phone's text size. */
export function LargeTitle({ children }: { children: string }) {
  return (
    <Heading variant="figure" allowFontScaling={false} numberOfLines={1}>
      {children}
    </Heading>
  );
}

/** Small, quiet text: a hint, a subtitle or a footnote. */
export function Hint(props: Props) {
  return <Text variant="detail" color="muted" {...props} />;
}
