import { router } from 'expo-router';
import type { Item } from '../../domain/item/item';
import type { CustomYearsField } from '../../domain/item/suggestions';

// navigate, not push, so that a double tap opens a screen once.

export type FocusField = CustomYearsField | 'budgetYen';

/** What Add starts from, if not the kind picker. Routes carry ids, never the user's text. */
export type AddParams = { duplicateOf?: string; successorOf?: string; from?: 'label' };

export function openAdd(params: AddParams = {}): void {
  router.navigate({ pathname: '/add', params });
}

export const detailRoute = (id: string) => ({ pathname: '/item/[id]', params: { id } });

export function openDetail({ id }: Item): void {
  router.navigate(detailRoute(id));
}

export function openEdit({ id }: Item, focus?: FocusField): void {
  router.navigate({ pathname: '/edit/[id]', params: { id, focus } });
}
