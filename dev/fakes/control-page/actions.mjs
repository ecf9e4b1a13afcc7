function getVenueDate() {
  return new Date().toLocaleDateString('sv', { timeZone: 'Europe/Istanbul' });
}

/** Each action turns the non-empty fields of its form into `[method, path, body]`. */
export const actions = {
  checkIn: (fields) => ['POST', '/venue/check-ins', fields],
  postCurrency: (fields) => ['POST', '/venue/currency-transactions', { ...fields, amount: Number(fields.amount) }],
  releaseWristband: ({ wristbandCode }) => ['DELETE', `/venue/wristbands/${encodeURIComponent(wristbandCode)}`],
  chargePurchase: (fields) => ['POST', '/venue/purchases', { ...fields, amountTRY: Number(fields.amountTRY) }],
  refund: ({ resource, id }) => [
    'POST',
    `/venue/${resource}/${encodeURIComponent(id)}/refund`,
    { reason: 'Refunded from the control page' },
  ],
  setPaymentOutcome: ({ outcome, delayMs }) => ['POST', '/payment-outcome', { outcome, delayMs: Number(delayMs) }],
  publish({ resource, titleTr, titleEn }) {
    const title = { tr: titleTr, en: titleEn };
    const body = { tr: 'Minikent’te sizi bekliyoruz.', en: 'Join us at Minikent.' };
    const date = getVenueDate();
    const schedule =
      resource === 'events'
        ? { date, start: '18:30', end: '18:50', zoneId: 'media' }
        : { startDate: date, endDate: date };
    return ['POST', `/venue/${resource}`, { title, body, ...schedule }];
  },
};
