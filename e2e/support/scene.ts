import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../content/directories';
import type { Language } from '../../src/features/accounts/profile';
import { auditPage } from './auditPage';
import { closeBrowser } from './browser';
import { writeContactSheets } from './contactSheet';
import { closePhones } from './openPhone';
import type { Phone } from './Phone';

/** Saves the phone's current screen in every variant, then returns it to English. */
export type Capture = (phone: Phone, stateName: string) => Promise<void>;

/** A file of e2e/scenes/ exports one as `runScene`. It drives the app in English. */
export type Scene = (capture: Capture) => Promise<void>;

type Variant = {
  language: Language;
  theme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
};

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const BASE_VARIANT: Variant = {
  language: 'en',
  theme: 'light',
  width: 390,
  height: 844,
  fontScale: 1,
};
const VARIANTS: Record<string, Variant> = {
  'en-light': BASE_VARIANT,
  'en-dark': { ...BASE_VARIANT, theme: 'dark' },
  'ar-light': { ...BASE_VARIANT, language: 'ar' },
  'tr-430': { ...BASE_VARIANT, language: 'tr', width: 430, height: 932 },
  'ja-dark': { ...BASE_VARIANT, language: 'ja', theme: 'dark' },
  // The largest text that keeps side-by-side layouts, on the commonest Android width.
  'es-360-medium': { ...BASE_VARIANT, language: 'es', width: 360, height: 780, fontScale: 1.3 },
  'de-320': { ...BASE_VARIANT, language: 'de', theme: 'dark', width: 320, height: 694 },
  'de-320-large': { ...BASE_VARIANT, language: 'de', width: 320, height: 694, fontScale: 2 },
};

/** Lets lists measure their rows again after a change of size or language. */
const LAYOUT_DELAY_MS = 250;

async function applyVariant(
  phone: Phone,
  { language, theme, fontScale, ...viewport }: Variant,
): Promise<void> {
  await phone.page.setViewportSize(viewport);
  await phone.setState({ fontScale });
  await phone.page.evaluate(settings => window.halqa.settings.setState(settings), {
    language,
    theme,
  });
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Writes a scene's screenshots and contact sheets, and returns the faults that it found. */
export async function captureScene(
  sceneName: string,
  runScene: Scene,
  variantNames = Object.keys(VARIANTS),
): Promise<string[]> {
  const directory = path.join(SCREENSHOT_DIRECTORY, sceneName);
  const variants = Object.entries(VARIANTS).filter(([name]) => variantNames.includes(name));
  const imagesByVariant = new Map(variants.map(([name]) => [name, [] as Buffer[]]));
  const problems: string[] = [];
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });

  const capture: Capture = async (phone, stateName) => {
    await phone.page.mouse.move(0, 0);
    for (const [variantName, variant] of variants) {
      await applyVariant(phone, variant);
      const image = await phone.page.screenshot();
      writeFileSync(path.join(directory, `${stateName}.${variantName}.png`), image);
      imagesByVariant.get(variantName)?.push(image);
      const faults = await auditPage(phone.page);
      problems.push(...faults.map(fault => `${sceneName}/${stateName}.${variantName}: ${fault}`));
    }
    await applyVariant(phone, BASE_VARIANT);
  };

  await runScene(capture).catch((error: Error) => problems.push(`${sceneName}: ${error.stack}`));
  problems.push(...(await closePhones()));
  await closeBrowser();
  for (const [variantName, images] of imagesByVariant) {
    await writeContactSheets(images, path.join(directory, `sheet.${variantName}`));
  }
  return problems;
}
