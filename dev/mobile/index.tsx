import '@expo/metro-runtime';
import { connect } from '@lukoshko/client';
import { registerApp } from '../../apps/mobile/src/register';
import { apiUrl, deviceServices, tokenVault } from './device';

registerApp({ ...deviceServices, connection: connect(apiUrl, tokenVault) });
