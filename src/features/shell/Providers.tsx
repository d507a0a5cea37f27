import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ClockProvider } from '../../services/Clock';
import { ServicesContext } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { TextProvider } from '../../text/TextProvider';
import { TapGuardProvider } from '../../ui/TapGuard';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ServicesContext value={services}>
          <ClockProvider>
            <TextProvider>
              <TapGuardProvider>{children}</TapGuardProvider>
            </TextProvider>
          </ClockProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
