import { observable, runInAction } from 'mobx';

const urls = observable.array<string>();

/**
 * Files that other apps have asked this one to open. They wait here, outside the app's state,
 * because one can arrive before the app has opened; a route parameter would be decoded twice.
 */
export const handedIn = {
  get urls(): readonly string[] {
    return urls.slice();
  },

  add(url: string): void {
    if (!urls.includes(url)) runInAction(() => urls.push(url));
  },

  take: (): string[] => runInAction(() => urls.clear()),
};
