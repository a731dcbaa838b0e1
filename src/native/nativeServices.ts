import AsyncStorage from '@react-native-async-storage/async-storage';
import {getVersion} from 'react-native-device-info';
import {v4 as createUuid} from 'uuid';
import type {AppServices} from '../services/AppServices';
import {billingService} from './billingService';
import {createConnectivityService} from './connectivityService';
import {createFileService} from './fileService';
import {hapticFeedbackService} from './hapticFeedbackService';
import {openSubscriptionManagement} from './openSubscriptionManagement';

type NativeServiceOptions = {
  /** A 7-character hex colour. The PDF library's default on iOS is beige. */
  pdfPageColor: string;
};

export function createNativeServices({
  pdfPageColor,
}: NativeServiceOptions): AppServices {
  return {
    billing: billingService,
    keyValueStore: AsyncStorage,
    files: createFileService(pdfPageColor),
    connectivity: createConnectivityService(),
    haptics: hapticFeedbackService,
    appVersion: getVersion(),
    createId: () => createUuid(),
    getCurrentTime: () => new Date(),
    openSubscriptionManagement,
  };
}
