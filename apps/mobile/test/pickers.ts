import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressControl } from './render-app';

/** Selects the option labelled `optionLabel` in a `PickerInput`, through the event that the native picker emits. */
export async function selectPickerOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressControl(label);
  const picker = screen.getAllByLabelText(label).find((element) => element.props.items);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`Picker ${label} has no option ${optionLabel}`);

  if (Platform.OS === 'ios') {
    await fireEvent(picker, 'change', { nativeEvent: { newValue: picker.props.items[index].value, newIndex: index } });
    await pressControl('Done');
  } else {
    await fireEvent(picker, 'select', { nativeEvent: { position: index } });
    await advanceTime(0);
  }
}

export function getSelectedOptionLabel(label: string) {
  const { props } = screen.getByLabelText(label);
  return Platform.OS === 'ios' ? props.accessibilityValue.text : props.items[props.selected].label;
}
