import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import type { Problem } from '../../domain/item/itemSchema';

type Section = 'basics' | 'bars' | 'naming' | 'records';

const SECTION_OF: Partial<Record<Problem, Section>> = {
  years: 'basics',
  purchaseYear: 'basics',
  mfgYear: 'basics',
  makerFree: 'basics',
  customUseYears: 'bars',
  customPartsYears: 'bars',
  name: 'naming',
  model: 'naming',
  place: 'naming',
  budgetYen: 'records',
  note: 'records',
};

/** Brings a field's section into view: the one that the form was opened at, or one with an error. */
export function useSectionScroll(openedAt: Problem | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const tops = useRef<Partial<Record<Section, number>>>({});

  function reveal(field: Problem) {
    const section = SECTION_OF[field];
    if (section) scrollRef.current?.scrollTo({ y: tops.current[section] });
  }

  function onSectionLayout(section: Section, event: LayoutChangeEvent) {
    const isFirstLayout = tops.current[section] === undefined;
    tops.current[section] = event.nativeEvent.layout.y;
    if (isFirstLayout && openedAt && SECTION_OF[openedAt] === section) reveal(openedAt);
  }

  return { scrollRef, reveal, onSectionLayout };
}
