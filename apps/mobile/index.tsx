import { connect } from '@lukoshko/client';
import { deviceServices, tokenVault } from './adapters/device';
import { appConfig } from './src/constants/config';
import { registerApp } from './src/register';

registerApp({ ...deviceServices, connection: connect(appConfig.apiUrl, tokenVault) });
