import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { config } from '@/config';
import { camera } from '@/device/adapters/camera';
import { documents } from '@/device/adapters/documents';
import { createMapService } from '@/device/adapters/maps';
import { photos } from '@/device/adapters/photos';
import { createPushService } from '@/device/adapters/push';
import { system } from '@/device/adapters/system';
import { tokenStore } from '@/device/adapters/tokenStore';
import type { Services } from '@/device/services';

const services: Services = {
  camera,
  photos,
  maps: createMapService(config.mapPlatforms),
  push: createPushService(),
  tokenStore,
  system,
  documents,
};

registerRootComponent(() => createElement(AppRoot, { services }));
