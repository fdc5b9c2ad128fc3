import '@expo/metro-runtime';
import { bindRoutes, connect, liveSocket } from '@lukoshko/client';
import { shopRoutes } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { registerApp } from '../../apps/mobile/src/register';
import { apiUrl, deviceServices, tokenVault } from './device';
import { pollingPush } from './polling-push';

const connection = connect(apiUrl, tokenVault, randomUUID);
const api = bindRoutes(shopRoutes, connection.send);

registerApp({ ...deviceServices, connection, socket: liveSocket(connection, api.getMe), push: pollingPush(api) });
