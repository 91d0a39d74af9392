import AxeBuilder from '@axe-core/playwright';

import { expect } from './app';

/**
 * Waits for `landmark`, the name of a control or some text, and then has axe-core examine what is on show. `name`
 * starts with the route's name, and goes on to name a sheet, dialog or state.
 */
export async function audit(page, name, landmark) {
  const shown = page.getByText(landmark).or(page.getByLabel(landmark)).filter({ visible: true });
  await expect(shown.first()).toBeVisible();
  // The legacy mode only leaves out frames of other origins, and saves opening a page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const faults = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect.soft(faults, name).toEqual([]);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name.replaceAll(' ', '-')}.png` });
}
