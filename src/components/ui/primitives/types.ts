import type { Ref } from 'react';
import type { View, ViewProps } from 'react-native';

/** In the browser the ref is a bare element, which has none of a view's methods for measuring. */
export type BoxProps = ViewProps & { ref?: Ref<View> };
