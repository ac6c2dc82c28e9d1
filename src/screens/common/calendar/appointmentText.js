export function formatServiceNames(services) {
  return services.map((service) => service.name).join(', ');
}

/** Extends a toast's `message` when the command tried to e-mail a customer who booked online. */
export function addRequesterNotice(message, { isRequesterNotified }) {
  if (isRequesterNotified === undefined) return message;
  return `${message}. ${isRequesterNotified ? 'The customer was e-mailed.' : 'No e-mail went out, so tell the customer.'}`;
}
