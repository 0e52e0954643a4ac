import type { ReactNode } from 'react';
import { Text, View, type TextProps } from 'react-native';

import type { BoxProps } from './types';

export { View as Box, Text as TextBox };

// The kit's smallest parts call these, so that each is one component and not two or three.
export const box = (props: BoxProps): ReactNode => <View {...props} />;
export const textBox = (props: TextProps): ReactNode => <Text {...props} />;
