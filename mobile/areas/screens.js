import { lazy } from 'react';
import account from './account.screens';
import lookup from './lookup.screens';
import maps from './maps.screens';
import office from './office.screens';
import portal from './portal.screens';
import tickets from './tickets.screens';
import tracker from './tracker.screens';

/*
 * What each area adds to the navigation: `screens`, and optionally an `OfficerBanner` under every header and a
 * `HeaderStatus` in a manager's wide header. A screen has:
 *
 *   name, title       its route and its heading
 *   path, parse       its address under /app, and how that address's parameters are read
 *   role              the least role that may open it
 *   component, load   the screen, or an import of it that the web build fetches on first use
 *   icon              lists it in the side rail and under More
 *   drawer            opens it beside the page on a wide screen
 */
const areas = [maps, office, portal, lookup, tracker, tickets, account];

export const screens = areas
  .flatMap((area) => area.screens)
  .map((screen) => ({ role: 'officer', ...screen, component: screen.component ?? lazy(screen.load) }));

export const OfficerBanner = areas.find((area) => area.OfficerBanner)?.OfficerBanner;
export const HeaderStatus = areas.find((area) => area.HeaderStatus)?.HeaderStatus;
