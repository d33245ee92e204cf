/** Takes the manual's pictures. They are saved only if PICTURES is set. */
export function camera({ page }) {
  let shots = [];
  return {
    async shoot() {
      if (!process.env.PICTURES) return;
      // Dialogs slide in, and boards are measured and then drawn.
      await page.waitForTimeout(700);
      shots.push((await page.screenshot()).toString('base64'));
    },
    /** Puts the shots so far side by side, in docs/pictures. */
    async save(name) {
      if (!process.env.PICTURES) return;
      const sheet = await page
        .context()
        .browser()
        .newPage({ deviceScaleFactor: 1, isMobile: false });
      const images = shots.map((png) => `<img width="390" src="data:image/png;base64,${png}">`);
      await sheet.setContent(
        `<div style="display:flex;gap:16px;padding:12px;width:max-content;background:#263430">${images.join('')}</div>`,
      );
      await sheet.locator('div').screenshot({ path: `docs/pictures/${name}.png` });
      await sheet.close();
      shots = [];
    },
  };
}
