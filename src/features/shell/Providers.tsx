import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { TextProvider } from '../../text/TextProvider';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <TextProvider>{children}</TextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
