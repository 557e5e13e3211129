import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';

// A looping animation never gives two equal frames.
const MAX_FRAME_COUNT = 6;

/** Writes a PNG of `page` once its images have loaded and it has stopped moving. */
export const saveScreenshot = async (page: Page, outputPath: string) => {
  await page.mouse.move(0, 0);
  await expect(page.getByTestId('loading-image')).toHaveCount(0);
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, frame);
};
