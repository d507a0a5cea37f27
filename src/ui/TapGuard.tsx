import { createContext, useState, type ReactNode } from 'react';
import { useProvided } from '../services/useProvided';
import { MIN_TOUCH_SIZE } from './theme';

// Android's and iOS's own double taps are quicker, but older fingers are not.
const DOUBLE_TAP_MS = 450;

interface Spot {
  pageX: number;
  pageY: number;
}

/**
 * A second tap in the same spot, straight after the first, is part of that first one. It must not
 * toggle a control back, nor press whatever has appeared under the finger.
 */
function createTapGuard() {
  let spot: Spot = { pageX: 0, pageY: 0 };
  let lastTap = { spot, time: -Infinity };

  return {
    touchDown({ pageX, pageY }: Spot) {
      spot = { pageX, pageY };
    },
    admitsTap(): boolean {
      const time = performance.now();
      const distance = Math.hypot(spot.pageX - lastTap.spot.pageX, spot.pageY - lastTap.spot.pageY);
      if (time - lastTap.time < DOUBLE_TAP_MS && distance < MIN_TOUCH_SIZE) return false;
      lastTap = { spot, time };
      return true;
    },
  };
}

const TapGuardContext = createContext<ReturnType<typeof createTapGuard> | null>(null);

export function TapGuardProvider({ children }: { children: ReactNode }) {
  const [guard] = useState(createTapGuard);
  return <TapGuardContext value={guard}>{children}</TapGuardContext>;
}

export const useTapGuard = () => useProvided(TapGuardContext);
