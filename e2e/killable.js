import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';
import { installClock, PHONE, phoneOn } from './phone';

/** Runs in the page. Calls `window.onMoment` at a statement or a file call, and with `hold` never lets that one through. */
function watchFor({ statement, call, hold }) {
  const reached = () => {
    window.onMoment();
    return hold;
  };
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    if (!(statement && message.data?.source?.startsWith(statement) && reached())) post.call(this, message);
  };
  if (!call) return;
  const { prototype } = call === 'move' ? FileSystemFileHandle : FileSystemWritableFileStream;
  const real = prototype[call];
  prototype[call] = function (...args) {
    // Not the small note that is kept beside the copies.
    const isCopy = call === 'move' ? args[1].includes('_') : args[0].length > 50_000;
    return isCopy && reached() ? new Promise(() => undefined) : real.apply(this, args);
  };
}

/** A browser on a profile that outlives it. */
export async function start(profile, url) {
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions(), ...PHONE });
  await installClock(context, '2027-01-06T10:00');
  const session = await context.browser().newBrowserCDPSession();
  const phone = phoneOn(context.pages()[0], url);
  return {
    context,
    phone,
    /** Does `action`, and kills the processes of this browser, and no others, `afterMs` after the moment. */
    async killAt({ afterMs = 0, ...moment }, action) {
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      function kill() {
        for (const { id } of processInfo) {
          try {
            process.kill(id, 'SIGKILL');
          } catch (error) {
            if (error.code !== 'ESRCH') throw error;
          }
        }
      }
      await phone.page.exposeFunction('onMoment', () => setTimeout(kill, afterMs));
      await phone.page.evaluate(watchFor, moment);
      await Promise.all([
        context.waitForEvent('close', { timeout: 60_000 }),
        action().catch(() => undefined),
      ]);
    },
  };
}
