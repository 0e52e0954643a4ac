import { createContext, use, useEffect, type ReactNode } from 'react';
import { create } from 'zustand';

import { createEmitter } from '@/lib/async/emitter';
import type { Tracker } from '@/lib/catalog/types';

import { perApp } from './app';

/** A view as it is to look in an image. It is drawn afresh outside the window, so nothing is scrolled out of it. */
export interface Picture {
  title: string;
  /** The period and the unit: "October 2026 · cups". */
  subtitle?: string;
  content: ReactNode;
  /** True where the content shows the title and period itself. */
  selfTitled?: boolean;
  /** True where the content is cards already. Otherwise it is put on one. */
  onPage?: boolean;
  /** The content's width, in points. */
  width?: number;
}

/** `offer` shows a preview, with Share on phones, and Copy and Save on desktop. */
export type PictureUse = 'offer' | 'copy' | 'save';

export interface PictureOrder {
  picture: Picture;
  use: PictureUse;
}

export const usePictureOrder = create<{ order: PictureOrder | null }>(() => ({ order: null }));

/** A second press while an image is being made does nothing. */
export function orderPicture(picture: Picture, pictureUse: PictureUse): void {
  usePictureOrder.setState(({ order }) => ({ order: order ?? { picture, use: pictureUse } }));
}

/** Add these to a target's `handlers` to enable the Share, Copy and Save as Image commands. */
export const pictureHandlers = (picture: Picture): Record<`image.${PictureUse}`, () => void> => ({
  'image.offer': () => orderPicture(picture, 'offer'),
  'image.copy': () => orderPicture(picture, 'copy'),
  'image.save': () => orderPicture(picture, 'save'),
});

/** Inside a picture: the parts that it is still waiting for. */
export const PictureContext = createContext<Set<symbol> | null>(null);

export const useInPicture = (): boolean => use(PictureContext) !== null;

/** Delays the image capture while `loading` is true. Live queries are awaited automatically. */
export function useHoldPicture(loading: boolean): void {
  const holds = use(PictureContext);
  useEffect(() => {
    if (!loading || !holds) return;
    const hold = Symbol();
    holds.add(hold);
    return () => void holds.delete(hold);
  }, [loading, holds]);
}

/** Asks for the image of a tracker that the screen doesn't show. */
export const trackerPictureOrders = perApp(() => createEmitter<{ tracker: Tracker; use: PictureUse }>());
