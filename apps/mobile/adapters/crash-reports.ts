import * as Sentry from '@sentry/react-native';
import { appConfig } from '../src/constants/config';
import type { Services } from '../src/services';

/** Keeps where and on what the app crashed. All else is dropped, the error's own words too: they may quote anything. */
export function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } = event;
  const values = event.exception?.values?.map(({ type: kind, stacktrace, mechanism }) => ({
    type: kind,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  const build = { release, dist, environment, sdk, debug_meta };
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    ...build,
    exception: { values },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
  };
}

if (appConfig.sentryDsn) {
  // Breadcrumbs hold addresses with tokens and labels with names, and native crashes don't pass through beforeSend.
  Sentry.init({
    dsn: appConfig.sentryDsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: withoutPersonalData,
  });
}

export const crashReports: Services['crashReports'] = { report: (error) => void Sentry.captureException(error) };
