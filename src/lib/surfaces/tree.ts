import type { LogOffer } from './outside-log';

// A widget is laid out once, as plain data. SwiftUI, Android's widget views and the gallery each only draw it.

export interface Box {
  type: 'row' | 'column';
  children: WidgetNode[];
  gap?: number;
  width?: number;
  height?: number;
  /** Takes a share of the parent's free space. A column's children always fill its width. */
  grow?: boolean;
  center?: boolean;
  /** Aligns a row's text on the baseline instead of the centre. */
  baseline?: boolean;
  fill?: string;
  radius?: number;
  link?: string;
  log?: LogOffer;
  /** What a screen reader calls the link or button. */
  label?: string;
}

/** Replaces a text while presses are pending in the inbox. In `several`, "#" stands for their count. */
export interface Waiting {
  trackerId: string;
  one: string;
  several: string;
  color: string;
}

export interface Words {
  type: 'text';
  text: string;
  size: number;
  weight: 500 | 600 | 700;
  color: string;
  lines?: number;
  center?: boolean;
  waiting?: Waiting;
}

export interface Glyph {
  type: 'icon';
  /** A character of the Ionicons font. */
  text: string;
  size: number;
  color: string;
}

interface Shape {
  /** Straight lines only, as `outline` writes them. */
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** Centred on its point. */
interface Caption {
  text: string;
  x: number;
  y: number;
  color: string;
}

export const CAPTION_SIZE = 12;

/** Scales with its widget and keeps its proportions. */
export interface Drawing {
  type: 'drawing';
  width: number;
  height: number;
  shapes: Shape[];
  captions: Caption[];
}

export type WidgetNode = Box | Words | Glyph | Drawing;

export interface WidgetLayout {
  ground: string;
  /** Covers the whole widget, under the content. */
  backdrop?: Drawing;
  content: Box;
  /** Opened by a tap anywhere outside the widget's other links and buttons. */
  link: string;
  label: string;
}

export const WIDGET_PADDING = 14;
export const WIDGET_RADIUS = 22;
export const WIDGET_SIZES = { small: { width: 158, height: 158 }, medium: { width: 338, height: 158 } } as const;
export type WidgetSize = keyof typeof WIDGET_SIZES;
