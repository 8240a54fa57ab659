/** Replaces the preview's data and opens Today. The options are those of `loadDemo`. */
export async function openDemo(page, options = {}) {
  await page.goto(`/?${new URLSearchParams({ demo: 'empty', ...options })}`, { waitUntil: 'commit' });
  await page.getByRole('tablist').waitFor({ timeout: 90_000 });
}
