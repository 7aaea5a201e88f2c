import type { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../types/device.types';

export const createStorage = (openDatabase: typeof createAsyncStorage): Storage =>
  openDatabase('earshot');
