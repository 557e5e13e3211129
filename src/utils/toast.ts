import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../services/api/errors';

export type ToastType = 'success' | 'error' | 'info';

export const showToast = (type: ToastType, message: string) => {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = (error: unknown) =>
  showToast('error', describeError(error));
