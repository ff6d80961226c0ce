import { getPlatform } from './platform';

let shouldProbe = () => true;

export const fakeNetwork = {
  isConnected: true as boolean | null,
  /** The number of reachability requests that the library would have sent. */
  probeCount: 0,
  reset() {
    this.isConnected = true;
    this.probeCount = 0;
    shouldProbe = () => true;
  },
};

export const netInfoLibrary = {
  configure(options: { reachabilityShouldRun?: () => boolean }) {
    shouldProbe = options.reachabilityShouldRun ?? (() => true);
  },
  /** With the probe off, iOS always reports the internet as unreachable. */
  async fetch() {
    const isIos = getPlatform() === 'ios';
    if (isIos && shouldProbe()) {
      fakeNetwork.probeCount += 1;
    }
    return {
      isConnected: fakeNetwork.isConnected,
      isInternetReachable: isIos ? shouldProbe() : fakeNetwork.isConnected,
    };
  },
};
