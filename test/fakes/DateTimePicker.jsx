import { View } from 'react-native';

export default function DateTimePicker(props) {
  return <View {...props} testID={`native-${props.mode}-picker`} />;
}
