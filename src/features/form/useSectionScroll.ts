import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { Problem } from '../../domain/item/itemSchema';
import type { Scroller } from '../../ui/Page';
import { topmostSectionOf, type Section } from './sections';

/** Brings a section into view: the one that the form was opened at, or the first with an error. */
export function useSectionScroll(openedAt: Problem | undefined) {
  const scrollRef = useRef<Scroller>(null);
  const tops = useRef<Partial<Record<Section, number>>>({});

  const scrollTo = (section: Section) => scrollRef.current?.scrollTo({ y: tops.current[section] });

  function reveal(fields: readonly Problem[]) {
    const section = topmostSectionOf(fields);
    // A closing keyboard scrolls the page back to where it was, so it has to close first.
    if (section) void KeyboardController.dismiss().then(() => scrollTo(section));
  }

  function onSectionLayout(section: Section, event: LayoutChangeEvent) {
    const isFirstLayout = tops.current[section] === undefined;
    tops.current[section] = event.nativeEvent.layout.y;
    if (isFirstLayout && openedAt && topmostSectionOf([openedAt]) === section) scrollTo(section);
  }

  return { scrollRef, reveal, onSectionLayout };
}
