import { PORTS } from '../../dev/addresses.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);
const OFFLINE_KEY = 'e2e.isOffline';

const isBackendUrl = (url) => BACKEND_PORTS.includes(url.port);

/** Blocks every request that leaves the machine. Returns the array that collects their URLs. */
export async function blockExternalRequests(context) {
  const blockedUrls = [];
  await context.route(
    (url) => !LOOPBACK_HOSTS.includes(url.hostname),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  return blockedUrls;
}

/** Controls what `page` sees of the network and of single backend functions. */
export async function createNetworkControl(page) {
  // Playwright's own offline mode would also block the bundle, which a phone has installed.
  await page.addInitScript((offlineKey) => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(offlineKey) !== 'true',
    });
  }, OFFLINE_KEY);
  // Without Metro's sockets, an edit during the run cannot reload the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});

  async function interceptFunction(functionName, handleRoute) {
    const isFunctionUrl = (url) => isBackendUrl(url) && url.pathname.endsWith(`/${functionName}`);
    await page.route(isFunctionUrl, handleRoute);
    return () => page.unroute(isFunctionUrl, handleRoute);
  }

  return {
    /** Airplane mode. It lasts across a reload. */
    async setOffline(isOffline) {
      if (isOffline) {
        await page.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
      } else {
        await page.unroute(isBackendUrl);
      }
      await page.evaluate(
        ([offlineKey, value]) => {
          sessionStorage.setItem(offlineKey, String(value));
          window.dispatchEvent(new Event(value ? 'offline' : 'online'));
          navigator.connection?.dispatchEvent(new Event('change'));
        },
        [OFFLINE_KEY, isOffline],
      );
    },

    /** Keeps calls of `functionName` pending until the returned function is called. */
    async holdFunction(functionName) {
      let release;
      const released = new Promise((resolve) => {
        release = resolve;
      });
      await interceptFunction(functionName, async (route) => {
        await released;
        await route.fallback();
      });
      return release;
    },

    /** Answers calls of `functionName` with the error `code` until the returned function is called. */
    failFunction(functionName, code = 'internal') {
      const error = { status: 'UNAVAILABLE', message: code, details: { code } };
      return interceptFunction(functionName, (route) =>
        route.fulfill({ status: 503, json: { error } }),
      );
    },

    /** Answers `functionName` with `changeResult(result, request)` until the returned function is called. */
    changeResults(functionName, changeResult) {
      return interceptFunction(functionName, async (route) => {
        const response = await route.fetch();
        const { result } = await response.json();
        const { data: request } = route.request().postDataJSON();
        await route.fulfill({ response, json: { result: changeResult(result, request) } });
      });
    },

    /** Rejects the app's writes of owner documents until the returned function is called. */
    async failDocumentWrites() {
      const isCommitUrl = (url) => isBackendUrl(url) && url.pathname.endsWith(':commit');
      const error = { code: 503, status: 'UNAVAILABLE', message: 'Write rejected by the test.' };
      await page.route(isCommitUrl, (route) =>
        route.fulfill({ status: error.code, json: { error } }),
      );
      return () => page.unroute(isCommitUrl);
    },
  };
}
