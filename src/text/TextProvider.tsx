import { createContext, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { useProvided } from '../services/useProvided';
import { useReadOnOpen } from '../services/useReadOnOpen';
import { en, type Dictionary } from './en';
import { ja } from './ja';

const DICTIONARIES = { en, ja };

const TextContext = createContext<Dictionary | null>(null);

export function TextProvider({ children }: { children: ReactNode }) {
  // Android can change language without restarting the app.
  const language = useReadOnOpen(useServices().language);
  return <TextContext value={DICTIONARIES[language]}>{children}</TextContext>;
}

export const useText = () => useProvided(TextContext);
