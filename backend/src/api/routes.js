import { registerAccountRoutes } from './accounts.js';
import { registerCapabilityRoutes } from './capabilities.js';
import { registerChangeRoutes } from './changes.js';
import { registerChunkRoutes } from './chunks.js';
import { registerCreditRoutes } from './credit.js';
import { registerFileRoutes } from './files.js';
import { registerHealthRoutes } from './health.js';
import { registerMinutesRoutes } from './minutes.js';
import { registerPlaybackRoutes } from './playback.js';
import { registerProcessingRoutes } from './processing.js';
import { registerPurchaseRoutes } from './purchases.js';
import { registerRecordRoutes } from './records.js';
import { registerSentVersionRoutes } from './sentVersions.js';
import { registerSessionRoutes } from './sessions.js';
import { registerSignInCodeRoutes } from './signInCodes.js';

export const ROUTE_PLUGINS = [
  registerHealthRoutes,
  registerCapabilityRoutes,
  registerSessionRoutes,
  registerSignInCodeRoutes,
  registerAccountRoutes,
  registerCreditRoutes,
  registerPurchaseRoutes,
  registerChangeRoutes,
  registerMinutesRoutes,
  registerProcessingRoutes,
  registerSentVersionRoutes,
  registerChunkRoutes,
  registerPlaybackRoutes,
  registerFileRoutes,
  registerRecordRoutes,
];
