import type { ErrorBoundaryProps } from 'expo-router';
import { useText } from '../../text/TextProvider';
import { Trouble } from './Trouble';

export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { trouble } = useText();
  return <Trouble title={trouble.crashTitle} hint={trouble.crashHint} onRetry={retry} />;
}
