import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { layout, useColors } from '../../ui/theme';

interface Props {
  title: string;
  hint: string;
  onRetry?: () => void;
  /** Other ways on. */
  children?: ReactNode;
}

/** Fills the window when the app itself cannot be shown. */
export function Trouble({ title, hint, onRetry, children }: Props) {
  const text = useText();
  const colors = useColors();
  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <Page>
        <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
          {onRetry && <Button label={text.common.retry} onPress={onRetry} />}
          {children}
        </EmptyState>
      </Page>
    </SafeAreaView>
  );
}
