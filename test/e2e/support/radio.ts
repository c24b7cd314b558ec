import type { Page } from '@playwright/test';

import { getButton, openPreview } from './preview';

export function openRadio(page: Page) {
  return openPreview(page, '/radio?samples=0');
}

export function getStationRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} `) }).first();
}

export function searchStations(page: Page, query: string) {
  return page.getByRole('searchbox', { name: 'Search stations' }).fill(query);
}

/** Finds the dev station called `name`, taps it, and opens Now Playing. */
export async function playStation(page: Page, name: string) {
  await searchStations(page, name);
  await getStationRow(page, name).tap();
  await getButton(page, new RegExp(`^Open Now Playing: ${name}`)).tap();
}
