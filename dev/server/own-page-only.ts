import type { RequestHandler } from 'express';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
/** `none` is an address that the user typed. */
const OWN_SITES = ['same-origin', 'none'];

/** Any other site open in the same browser could otherwise read and write the data folder. */
export const ownPageOnly: RequestHandler = (request, response, next): void => {
  const own = `http://${request.host}`;
  const { origin = own, 'sec-fetch-site': site = 'none' } = request.headers;
  if (
    LOOPBACK_NAMES.includes(request.hostname) &&
    origin === own &&
    OWN_SITES.includes(String(site))
  )
    next();
  else response.status(403).type('text').send('The stand-ins answer only their own page.');
};
