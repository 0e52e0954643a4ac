import type { KeyboardEvent, MouseEvent } from 'react';
import 'react-native';

// Props that react-native-web passes to the page. Phones ignore them.
declare module 'react-native' {
  interface AccessibilityProps {
    'aria-current'?: 'page' | boolean;
    'aria-describedby'?: string;
    'aria-controls'?: string;
    'aria-activedescendant'?: string;
    'aria-haspopup'?: 'dialog' | 'menu' | 'listbox';
    'aria-invalid'?: boolean;
    'aria-rowcount'?: number;
    'aria-rowindex'?: number;
    'aria-colcount'?: number;
    'aria-colspan'?: number;
    'aria-multiselectable'?: boolean;
    'aria-readonly'?: boolean;
    'aria-sort'?: 'ascending' | 'descending';
    'aria-autocomplete'?: 'list';
    'aria-level'?: number;
    'aria-pressed'?: boolean;
  }

  interface ViewProps {
    onKeyDown?(event: KeyboardEvent<HTMLElement>): void;
    onKeyDownCapture?(event: KeyboardEvent<HTMLElement>): void;
    onMouseDown?(event: MouseEvent<HTMLElement>): void;
    onMouseEnter?(event: MouseEvent<HTMLElement>): void;
    onMouseUp?(event: MouseEvent<HTMLElement>): void;
    onMouseMove?(event: MouseEvent<HTMLElement>): void;
    onContextMenu?(event: MouseEvent<HTMLElement>): void;
    dataSet?: Record<string, string | number | boolean | undefined>;
  }
}
