import { expect, test } from 'vitest';
import { testServices } from '../../../test/support/services';
import { openApp } from '../app-state';

test('hints come one at a time, and each only once, even after a restart', async () => {
  const services = testServices();
  const app = await openApp(services);
  const { hints } = app.editing;
  hints.offer('strength', 'compare');
  hints.offer('reset', 'compare');
  expect(hints.text).toMatch(/again/);
  services.clock.advance(10_000);
  expect(hints.text).toBeNull();
  hints.offer('strength', 'compare');
  expect(hints.text).toMatch(/Hold/);

  await app.storage.transaction(() => Promise.resolve());
  const restarted = (await openApp(testServices({ database: services.database }))).editing.hints;
  restarted.offer('strength', 'compare');
  expect(restarted.text).toBeNull();
  restarted.offer('reset', 'compare');
  expect(restarted.text).toMatch(/Double-tap/);
});
