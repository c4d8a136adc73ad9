import { createAppConfig } from '../mobile/app.config.js';

export default {
  ...createAppConfig('../mobile/assets'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', favicon: '../mobile/assets/icon.png' },
};
