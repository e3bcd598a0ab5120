import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { advanceTime } from './render-app';

export async function performAccessibilityAction(label: string | RegExp, actionName: string) {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

export async function pressAndroidBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setWindowSize(width: number, height: number, fontScale = 1) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale } });
}
