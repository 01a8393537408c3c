export const TEST_CHECKOUT_PATH = '/test-checkout';

/** Sends the payer to this server's own test checkout, which moves no money. */
export const localPayment = {
  createCheckout: async (_violationId, _amountCents, { checkoutId, returnUrl }) =>
    new URL(`${TEST_CHECKOUT_PATH}/${checkoutId}`, returnUrl).href,
};
