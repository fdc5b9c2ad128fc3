import { Platform } from 'react-native';
import * as phone from '../../apps/mobile/adapters/device';
import { appConfig } from '../../apps/mobile/src/constants/config';
import * as browser from './browser';

const inBrowser = Platform.OS === 'web';

/** A phone gets the real device services; a browser has none, and gets stand-ins. */
export const { deviceServices, tokenVault } = inBrowser ? browser : phone;

/** In a browser the address may be relative to the page. */
export const apiUrl = inBrowser
  ? new URL(appConfig.apiUrl, window.location.href).href.replace(/\/$/, '')
  : appConfig.apiUrl;
