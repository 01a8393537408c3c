import { MAX_DISPUTE_IMAGES, disputeRequest } from '#rules/schemas/disputes.js';
import { checkoutRequest, findRequest } from '#rules/schemas/portal.js';
import { localPayment } from '../../adapters/payment/local.js';
import { addressOf } from '../../http/attempts.js';
import { notFound } from '../../http/errors.js';
import { sendImage } from '../../http/images.js';
import { created, route } from '../../http/route.js';
import { fileDispute } from '../disputes/filing.js';
import { getOperator } from '../operators/index.js';
import { openCheckout } from '../payments/checkouts.js';
import { photosOf } from '../violations/index.js';
import { accessTokenFor, heldTicket, portalScope, ticketHolder } from './access.js';
import { findTicket } from './find.js';
import { viewOf } from './view.js';

/** A trial server has no one address: a phone reaches it by another than its own machine does. */
const originOf = (context, req) =>
  context.settings.isTrial && req.host ? `${req.protocol}://${req.host}` : context.baseUrl();

export const routes = [
  route(
    'GET /portal/:slug',
    { who: 'anyone', summary: "Read the operator's public name and look" },
    async ({ context, params }) => {
      const operator = await getOperator(await portalScope(context, params.slug));
      const { name, logo_url, brand_color, timezone, payment_instructions } = operator;
      const takes_test_cards = context.payment === localPayment;
      return { name, logo_url, brand_color, timezone, payment_instructions, takes_test_cards };
    },
  ),

  route(
    'POST /portal/:slug/find',
    { who: 'anyone', summary: 'Find a ticket by its number and plate', body: findRequest },
    async ({ context, params, body, req }) => {
      const scope = await portalScope(context, params.slug);
      const violation = await findTicket(scope, body, addressOf(req));
      return { access_token: accessTokenFor(scope, violation), violation: await viewOf(scope, violation, params.slug) };
    },
  ),

  route(
    'GET /portal/:slug/violation',
    { who: ticketHolder, summary: 'Read the ticket' },
    async ({ scope, params, req }) => viewOf(scope, await heldTicket(scope, req), params.slug),
  ),

  route(
    'GET /portal/:slug/photos/:id',
    { who: ticketHolder, summary: 'Load a photo of the ticket' },
    async ({ scope, context, params, req, res }) => {
      const photos = await photosOf(scope, (await heldTicket(scope, req)).id);
      const photo = photos.find(({ id }) => id === params.id);
      if (!photo) throw notFound('photo');
      await sendImage(context, res, photo.storage_path);
    },
  ),

  route(
    'POST /portal/:slug/checkout',
    { who: ticketHolder, summary: 'Open a checkout for the amount due', body: checkoutRequest },
    async ({ scope, context, body, req }) => {
      const payer = { email: body.email, origin: originOf(context, req) };
      return created({ url: await openCheckout(scope, await heldTicket(scope, req), payer) });
    },
  ),

  route(
    'POST /portal/:slug/dispute',
    {
      who: ticketHolder,
      summary: 'Dispute the ticket',
      body: disputeRequest,
      images: { field: 'images', max: MAX_DISPUTE_IMAGES },
    },
    async ({ scope, params, body, images, req }) => {
      const violation = await fileDispute(scope, await heldTicket(scope, req), body, images);
      return created({ violation: await viewOf(scope, violation, params.slug) });
    },
  ),
];
