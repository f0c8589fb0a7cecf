import { expect, test, vi } from 'vitest';
import {
  anotherPhone,
  backedUpPhone,
  cloudNames,
  presetPhone,
} from '../../../test/support/preset-phone';

test('nothing is written while the toggle is off', async () => {
  const phone = await presetPhone();
  await phone.save('Dusk');
  await phone.wait(60_000);
  expect([phone.cloud.json, phone.backup.isPending]).toEqual([null, false]);
});

test('changes make one backup, 5 seconds after the last of them', async () => {
  const phone = await backedUpPhone([]);
  await phone.save('Dawn');
  await phone.wait(4_000);
  await phone.save('Dusk');
  await phone.wait(4_999);
  expect([cloudNames(phone), phone.backup.isPending]).toEqual([[], true]);

  await phone.wait(1);
  expect([cloudNames(phone), phone.cloud.writes]).toEqual([['Dawn', 'Dusk'], 2]);
  expect(phone.backup).toMatchObject({
    isPending: false,
    lastBackupAt: phone.services.clock.now(),
  });
});

test('going to the background does not wait out the 5 seconds', async () => {
  const phone = await backedUpPhone([]);
  await phone.save('Dusk');
  phone.services.device.emit('background');
  await phone.wait(0);
  expect(cloudNames(phone)).toEqual(['Dusk']);
});

test('a signed-out cloud is not available, and gets the backup once it is signed in', async () => {
  const phone = await backedUpPhone(['Dawn']);
  phone.cloud.isSignedIn = false;
  phone.services.device.emit('foreground');
  await phone.save('Dusk');
  await phone.wait();
  expect(phone.backup).toMatchObject({ isAvailable: false, isPending: true });

  phone.cloud.isSignedIn = true;
  phone.services.device.emit('foreground');
  await phone.wait();
  expect([phone.backup.isAvailable, cloudNames(phone)]).toEqual([true, ['Dawn', 'Dusk']]);
});

test.each(['failsReads', 'failsWrites'] as const)(
  'when the cloud %s, the backup stays pending and is retried',
  async (fault) => {
    const phone = await backedUpPhone(['Dawn']);
    phone.cloud[fault] = true;
    await phone.save('Dusk');
    await phone.wait();
    await phone.wait();
    expect([phone.backup.isPending, cloudNames(phone)]).toEqual([true, ['Dawn']]);

    phone.cloud[fault] = false;
    await phone.wait(10_000);
    expect([phone.backup.isPending, cloudNames(phone)]).toEqual([false, ['Dawn', 'Dusk']]);
  },
);

test('a backup that was owed when the app was killed is made after the restart, and no other', async () => {
  const killed = await backedUpPhone(['Dawn']);
  await killed.save('Dusk');

  const phone = await presetPhone(killed.disk);
  expect(phone.backup.isPending).toBe(true);
  await phone.wait();
  await (await presetPhone(killed.disk)).wait();
  expect([cloudNames(phone), phone.cloud.writes]).toEqual([['Dawn', 'Dusk'], 2]);
});

test('a slow write holds up no change, and that change gets its own backup', async () => {
  const phone = await backedUpPhone([]);
  const write = phone.cloud.write.bind(phone.cloud);
  vi.spyOn(phone.cloud, 'write').mockImplementationOnce(async (json) => {
    await phone.save('During');
    await write(json);
  });
  await phone.save('Before');
  await phone.wait();
  expect([phone.backup.isPending, cloudNames(phone)]).toEqual([true, ['Before']]);
  await phone.wait();
  expect([phone.backup.isPending, cloudNames(phone)]).toEqual([false, ['Before', 'During']]);
});

test('a backup that has vanished from the cloud is written again', async () => {
  const phone = await backedUpPhone(['Dusk']);
  phone.cloud.json = null;
  phone.services.device.emit('foreground');
  await phone.wait();
  expect(cloudNames(phone)).toEqual(['Dusk']);
});

test('a new phone shows the time of the backup that it could restore', async () => {
  const old = await backedUpPhone(['Dusk']);
  const backedUpAt = old.services.clock.now();
  const phone = await anotherPhone(old);
  await phone.wait(60_000);
  await phone.backup.inspect();
  expect(phone.backup.lastBackupAt).toBe(backedUpAt);
});

test('backup is offered once, and only when there is a cloud', async () => {
  const phone = await presetPhone();
  phone.cloud.isSignedIn = false;
  await phone.backup.refresh();
  expect(await phone.backup.takeOffer()).toBe(false);

  phone.cloud.isSignedIn = true;
  await phone.backup.refresh();
  expect(await phone.backup.takeOffer()).toBe(true);
  expect(await (await presetPhone(phone.disk)).backup.takeOffer()).toBe(false);
});
