import { settleWithin } from '../utils/settleWithin';
import { POSITION_DEADLINE_MS, POSITION_MAX_AGE_MS, usablePosition } from './positions';

const ASK_AGAIN_AFTER_MS = 5000;
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

let handleLocations = () => {};
let watch = null;
let askAgain;
let latest = null;
// Safari goes on reporting 'prompt' after its question was answered for this visit.
let answerThisVisit = null;

/** One of 'page' (while the page is open), 'unasked', 'refused' and 'insecure'. It never prompts. */
export async function locationAccess() {
  if (!window.isSecureContext) return 'insecure';
  const permission = await navigator.permissions?.query({ name: 'geolocation' });
  return { granted: 'page', denied: 'refused' }[permission?.state] ?? answerThisVisit ?? 'unasked';
}

function noteFailure(error) {
  answerThisVisit = error.code === error.PERMISSION_DENIED ? 'refused' : 'page';
}

async function locate() {
  try {
    const options = { ...FRESH, timeout: POSITION_DEADLINE_MS };
    const position = await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, options),
    );
    answerThisVisit = 'page';
    return usablePosition(position);
  } catch (error) {
    noteFailure(error);
    return null;
  }
}

export async function askForLocation() {
  if ((await locationAccess()) === 'unasked') await locate();
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

export function onLocations(handle) {
  handleLocations = handle;
}

export async function stopUpdates() {
  clearTimeout(askAgain);
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = null;
  latest = null;
}

function watchAfresh() {
  clearTimeout(askAgain);
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = navigator.geolocation.watchPosition(report, reportFailure, FRESH);
}

// A browser reports only changes, so a standing officer would fall silent. A new watch makes it say where it is now,
// which, unlike repeating the last position, stays silent when the browser does not know.
function report({ coords }) {
  clearTimeout(askAgain);
  askAgain = setTimeout(watchAfresh, ASK_AGAIN_AFTER_MS);
  // An unchanged position keeps its first timestamp, although it was asked for with no cache allowed.
  latest = { coords, timestamp: Date.now() };
  handleLocations([latest]);
}

function reportFailure(error) {
  noteFailure(error);
  handleLocations([]);
}

export const startUpdates = async () => watchAfresh();

/** `{lat, lng, accuracy_m}`, or null if there is no good fix in time. `ask` first prompts for the permission. */
export async function currentPosition({ ask = false } = {}) {
  if (ask) await askForLocation();
  if ((await locationAccess()) !== 'page') return null;
  const isRecent = latest && Date.now() - latest.timestamp <= POSITION_MAX_AGE_MS;
  return (isRecent && usablePosition(latest)) || settleWithin(POSITION_DEADLINE_MS, locate());
}
