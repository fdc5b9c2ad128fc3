// Playwright route handlers that put a screen into one of its states.

function lengthenValue(key, value) {
  if (!value || typeof value !== 'string') return value;
  if (/^name$|Name$/.test(key) && !/^(Размер|Цвет)$/.test(value)) return `${value}-Апполинария Константиновна`;
  return /^(title|label)$/.test(key) ? `${value} с очень длинным и подробным названием` : value;
}

export async function respondWithLongNames(route) {
  const response = await route.fetch();
  const text = await response.text();
  await route.fulfill({ response, body: text && JSON.stringify(JSON.parse(text, lengthenValue)) });
}

export function respondWithRateLimit(route) {
  const json = { reason: 'too_many_requests', message: 'Слишком много запросов. Попробуйте чуть позже' };
  return route.fulfill({ status: 429, json });
}

export const leaveRequestPending = async () => undefined;

export const abortRequest = (route) => route.abort();

/** Errors from `handleRoute` are ignored, because a navigation may cancel the request that it is handling. */
export async function interceptRequests(page, urlPattern, handleRoute) {
  if (handleRoute) await page.route(urlPattern, (route) => handleRoute(route).catch(() => undefined));
}
