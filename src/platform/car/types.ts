export interface CarButton {
  trackerId: string;
  title: string;
  icon: string;
  color: string;
}

export interface CarScreen {
  title: string;
  buttons: CarButton[];
  /** Shown where there are no buttons. */
  empty: { title: string; text: string };
}

/** The car's display, for one connection. */
export type DrawCar = (screen: CarScreen, press: (trackerId: string) => Promise<void>) => Promise<void>;
