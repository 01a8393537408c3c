import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { localPayment } from './local.js';

/** The payment adapter in use, or null when cards are not taken. docs/payments.md describes the interface. */
export async function createPayment(settings) {
  if (settings.PAYMENT_ADAPTER) return loadAdapter(settings);
  return settings.isTrial ? localPayment : null;
}

async function loadAdapter(settings) {
  const file = path.resolve(settings.PAYMENT_ADAPTER);
  try {
    const { default: create } = await import(pathToFileURL(file));
    if (typeof create !== 'function') throw new Error('its default export is not a function');
    const adapter = await create(settings);
    if (typeof adapter?.createCheckout !== 'function') throw new Error('it gives no createCheckout function');
    return adapter;
  } catch (cause) {
    throw new Error(`PAYMENT_ADAPTER (${file}) cannot be used: ${cause.message}`, { cause });
  }
}
