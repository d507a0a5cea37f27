import { useState } from 'react';
import type { Item } from '../../domain/item/item';
import { parseList } from '../../domain/lists/parseList';
import { useCurrentYear } from '../../services/Clock';
import { useServices } from '../../services/ServicesContext';
import { useInventory, useItems } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useTask } from '../../ui/useTask';
import { useChosenPlace } from '../filter/FilterProvider';
import { useAnnounceSaved } from '../filter/useAnnounceSaved';
import { readyItems, reviewLines, standingOf, type ReviewLine } from './reviewLines';

export function useListReview(listText: string) {
  const { confirm } = useServices();
  const { lists, several, form } = useText();
  const inventory = useInventory();
  const owned = useItems();
  const place = useChosenPlace() || null;
  const currentYear = useCurrentYear();
  const announceSaved = useAnnounceSaved();
  const task = useTask();
  const [asRead] = useState(() =>
    reviewLines(parseList(listText, inventory.catalog, currentYear), owned, place),
  );
  const [lines, setLines] = useState(asRead);
  const [added, setAdded] = useState<Item[] | null>(null);

  const goOnWithout = (count: number) =>
    confirm({
      title: lists.unansweredTitle(count),
      message: lists.unansweredMessage,
      confirmLabel: lists.addTheRest,
      cancelLabel: form.keepEditing,
      destructive: false,
    });

  async function add() {
    const unanswered = lines.filter((line) => standingOf(line) === 'needsYou').length;
    if (unanswered > 0 && !(await goOnWithout(unanswered))) return;

    const items = await inventory.addAll(readyItems(lines));
    setAdded(items);
    announceSaved(items, several.added(items.length));
  }

  async function undo(items: Item[]) {
    await inventory.remove(items.map(({ id }) => id));
    setAdded(null);
  }

  const change = (changed: ReviewLine) =>
    setLines((current) => current.map((line) => (line.id === changed.id ? changed : line)));

  const repeat = ({ id }: ReviewLine) =>
    setLines((current) =>
      current.flatMap((line) => (line.id === id ? [line, { ...line, id: current.length }] : line)),
    );

  return { lines, added, task, isEdited: lines !== asRead, change, repeat, add, undo };
}
