// Reach these through `bundle.ts` only. Metro moves whatever the other screens import as well into start-up.

export { Pane } from './bodies/hero';
export { CardOffers } from './card-offers';
export { DashboardTab } from './dashboard-tab';
export { firstQueries } from './first-answers';
export { HeroGround } from './hero-ground';
