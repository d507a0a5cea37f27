import { ExpoRoot } from 'expo-router';
import { Providers } from './features/shell/Providers';
import type { Services } from './services/types';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
