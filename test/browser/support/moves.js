import { addDays, localDate } from '@linteau/core/dates.js';
import { expect } from './fixtures.js';

export const dayIn = (days) => addDays(localDate(new Date(), 'Europe/Paris'), days);

export async function tapAll(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

export const seesButton = (phone, name) => expect(phone.button(name)).toBeVisible();

export const choose = (phone, group, name) =>
  phone.byRole('radiogroup', group).getByRole('radio', { name, exact: true }).click();

/** Opens the app afresh, on Today. */
export const reopen = (phone) => phone.page.goto('/');

export async function openProperty(phone, name) {
  await reopen(phone);
  await phone.openTab('Properties');
  await phone.tap(name);
}

export async function openFromMore(phone, tile) {
  await reopen(phone);
  await phone.openTab('More');
  await phone.tap(tile);
}

/** Gives the page that a button opens outside the app. */
export async function pageBehind(phone, button) {
  const [page] = await Promise.all([phone.page.context().waitForEvent('page'), phone.tap(button)]);
  return page;
}

export async function fillEnergy(phone) {
  await choose(phone, 'Energy class', 'D');
  await choose(phone, 'Climate class', 'B');
  await phone.fill({ 'Yearly energy cost, from': '980', 'Yearly energy cost, to': '1 360' });
  await phone.tap('2023', 'checkbox');
}

export async function bookAt(phone, date, time) {
  await phone.fill({ 'Start, date': date, 'Start, time': time });
  await phone.tap('Save');
}

export async function recordOutcome(phone, interest, feedback) {
  await phone.tap('Record the outcome');
  await phone.tap(interest, 'radio');
  await phone.input(/^Feedback for the/).fill(feedback);
  await phone.tap('Save');
  await seesButton(phone, 'Change the outcome');
}
