import { expect, type Page } from '@playwright/test';

import { getButton, getTab, openPreview } from './preview';

interface Login {
  email: string;
  password: string;
}

/** Starts on a screen that has a "Sign in" button. */
export async function submitLogin(page: Page, { email, password }: Login) {
  await getButton(page, 'Sign in').tap();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').tap();
}

export async function openCloud(page: Page, login: Login, url = '/') {
  await openPreview(page, url);
  await getTab(page, 'Cloud').tap();
  await submitLogin(page, login);
  await expect(getButton(page, 'Upload')).toBeVisible();
}

export async function selectUploads(page: Page, titles: string[]) {
  await getButton(page, 'Upload').tap();
  for (const title of titles) {
    await page.getByLabel('Search songs to upload').fill(title);
    await page.getByRole('checkbox', { name: title }).tap();
  }
}

export async function uploadSongs(page: Page, titles: string[]) {
  await selectUploads(page, titles);
  await getButton(page, /^Upload \d+ songs?$/).tap();
}
