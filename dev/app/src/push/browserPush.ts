import { keepAcrossReloads } from '../browser/keepAcrossReloads';
import { devClock } from '../clock/devClock';
import { createLocalPush } from './localPush';

const TICK_MS = 1000;

export function createBrowserPush() {
  const push = createLocalPush(devClock);
  keepAcrossReloads('mesura.dev.notifications', push.centre);
  push.deliverDue();
  setInterval(push.deliverDue, TICK_MS);
  return push;
}
