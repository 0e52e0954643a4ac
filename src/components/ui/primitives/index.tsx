export { View as Box, Text as TextBox } from 'react-native';
