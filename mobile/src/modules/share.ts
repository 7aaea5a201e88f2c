import type Share from 'react-native-share';
import type { Device } from '../types/device.types';

export const createShare =
  (sheet: typeof Share): Device['share'] =>
  async message => {
    await sheet.open({ message, failOnCancel: false });
  };
