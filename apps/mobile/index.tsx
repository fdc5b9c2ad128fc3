import { bindRoutes, connect, liveSocket } from '@lukoshko/client';
import { shopRoutes } from '@lukoshko/core';
import { randomUUID } from 'expo-crypto';
import { deviceServices, tokenVault } from './adapters/device';
import { inboxPush } from './adapters/inbox-push';
import { appConfig } from './src/constants/config';
import { registerApp } from './src/register';

const connection = connect(appConfig.apiUrl, tokenVault, randomUUID);
const api = bindRoutes(shopRoutes, connection.send);
const socket = liveSocket(connection, api.getMe);

registerApp({ ...deviceServices, connection, socket, push: inboxPush(api, socket) });
