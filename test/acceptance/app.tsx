import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, Modal } from 'react-native';
import type { Item } from '../../src/domain/item/item';
import { Providers } from '../../src/features/shell/Providers';
import type { Services } from '../../src/services/types';
import { aPhone, type Phone } from '../phone';

type Name = string | RegExp;

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets storage and navigation finish. A tap after this is not part of a double tap. */
export const settle = () => wait(500);

export async function start(phone: Phone): Promise<Phone> {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers services={phone.services}>{children}</Providers>
  );
  renderRouter('./src/app', { wrapper });
  await settle();
  await settle();
  return phone;
}

export async function openApp(items?: Item[], overrides?: Partial<Services>): Promise<Phone> {
  return start(await aPhone(items, overrides));
}

export async function restart(phone: Phone): Promise<Phone> {
  screen.unmount();
  return start(phone);
}

/** An open sheet covers the screen beneath it. */
function topmost() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

export async function tap(name: Name, role = 'button') {
  fireEvent.press(topmost().getByRole(role, { name }));
  await settle();
}

/** Presses a button at a spot on the screen, and lets only 200 ms pass. */
export async function tapQuickly(name: Name, pageY = 700, role = 'button') {
  const control = topmost().getByRole(role, { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 200, pageY } });
  fireEvent.press(control);
  await wait(200);
}

export async function tapLabelled(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

// A tab's role differs between iOS and Android.
export const openTab = tapLabelled;

export async function type(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function chooseYear(label: string, year: number) {
  fireEvent(screen.UNSAFE_getByProps({ prompt: label }), 'valueChange', String(year));
  await settle();
}

export async function chooseDay(label: string, day: string) {
  await tap(new RegExp(`^${label},`));
  await type('Date picker', day);
}

export async function leaveField(label: Name) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await settle();
}

export async function chooseMaker(name: string) {
  await tap(/^Maker,/);
  await type('Search makers', name);
  await tap(new RegExp(`^${name}`));
}

/** The first three of the four steps: Add, a kind and a year. */
export async function beginAdding(kind: string, purchaseYear?: number) {
  await tap('Add');
  await type('Search kinds', kind);
  await tap(kind);
  if (purchaseYear) await chooseYear('Purchase year', purchaseYear);
}

export async function beginEditing(title: string) {
  await openItem(title);
  await tap('Edit');
}

export async function goBack() {
  act(() => router.back());
  await settle();
}

export async function returnToForeground() {
  const subscriptions = jest.spyOn(AppState, 'addEventListener').mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
  await settle();
}

export const openItem = (title: string) => tap(new RegExp(`^${title},`));

export const card = (title: string) =>
  screen.getByRole('button', { name: new RegExp(`^${title},`) });

/** What a screen reader says for each matching element, in order. */
export function spoken(role: string, name?: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => String(props.accessibilityLabel ?? props['aria-label']));
}

/** The titles of the cards or timeline rows on screen, in order. */
export const shownTitles = () =>
  spoken('button', /Typical replacement|No data/).map((sentence) => sentence.split(',')[0]);

export function failNextWrite({ database }: Phone) {
  jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));
}

export async function goToTransfer() {
  await openTab('Settings');
  await tap(/^Transfer/);
}

export async function openTransfer(items: Item[]) {
  const phone = await openApp(items);
  await goToTransfer();
  return phone;
}

export async function pasteIntoTransfer(text: string, ontoItems: Item[] = []) {
  const phone = await openTransfer(ontoItems);
  phone.outside.clipboard = text;
  await tap('Paste');
  return phone;
}

export async function chooseReplace() {
  await tap('Replace', 'radio');
  await tap('Replace');
}
