import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useText } from '../../text/TextProvider';
import { Trouble } from './Trouble';

export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { logError } = useServices();
  const { trouble } = useText();
  useEffect(() => logError(error), [logError, error]);
  return <Trouble title={trouble.crashTitle} hint={trouble.crashHint} onRetry={retry} />;
}
