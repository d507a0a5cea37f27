import { router, type Href } from 'expo-router';
import type { CustomYearsField } from '../domain/item/suggestions';

// Routes carry ids, never the user's text.

export type FocusField = CustomYearsField | 'model' | 'shopPhone';

/** Set on a form that takes up the work during which Android ended the app. */
export type ResumeParams = { resume?: 'camera' };

/** What Add starts from, if not the kind picker. */
export type AddParams = ResumeParams & {
  duplicateOf?: string;
  successorOf?: string;
  from?: 'label';
};

export type EditParams = ResumeParams & { focus?: FocusField };

/** A year, or the items that lack something. */
export type PlanPart = number | 'undated' | 'no-amount';

export const detailRoute = (id: string): Href => ({ pathname: '/item/[id]', params: { id } });

export const openAdd = (params: AddParams = {}) => router.navigate({ pathname: '/add', params });

export const openDetail = (id: string) => router.push(detailRoute(id));

export const openEdit = (id: string, params: EditParams = {}) =>
  router.navigate({ pathname: '/edit/[id]', params: { id, ...params } });

export const openBroken = (id: string) =>
  router.navigate({ pathname: '/broken/[id]', params: { id } });

export const openPlanPart = (part: PlanPart) =>
  router.navigate({ pathname: '/budget', params: { part } });
