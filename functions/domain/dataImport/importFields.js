// The fields that each kind of file may hold. `label` is shown to users and heads the template's column;
// `aliases` are other headers for it, normalized, with `*` standing for any further words.

function defineField(label, type, aliases, options) {
  return { label, type, aliases: aliases.split(/,\s+/), ...options };
}

/** A bad value in such a field is reported and left blank, and the rest of its row is imported. */
const LENIENT = { isLenient: true };
const REQUIRED = { isRequired: true };

const PHONE_ALIASES = `mobile, mobile number, mobile phone, mobile no, cell, cell phone, phone, phone number, phone no,
  phone 1 value, customer phone, client phone, telephone, tel, telefon, telefono, contact number, dien thoai,
  so dien thoai, sdt`;
const CUSTOMER_NAME_ALIASES = `customer name, client name, full name, customer, client, guest name, patient name, kunde,
  ten khach hang, khach hang, ho ten, ho va ten`;
const PRICE_ALIASES = 'retail price, selling price, sale price, sales price, unit price, preis, gia ban, don gia, gia';
const ACTIVE_FIELD = defineField('Active', 'flag', 'is active, enabled');

export const IMPORT_FIELDS = {
  customers: {
    name: defineField('Name', 'text', CUSTOMER_NAME_ALIASES),
    firstName: defineField('First name', 'text', 'given name, forename, first, vorname, nombre, prenom'),
    middleName: defineField('Middle name', 'text', 'additional name'),
    lastName: defineField('Last name', 'text', 'family name, surname, last, nachname, apellido, apellidos'),
    phone: defineField('Phone', 'phone', PHONE_ALIASES, LENIENT),
    email: defineField('E-mail', 'email', 'email address, email 1 value, customer email, client email, mail', LENIENT),
    birthday: defineField(
      'Birthday',
      'birthday',
      'date of birth, birth date, dob, geburtstag, geburtsdatum, ngay sinh',
      LENIENT,
    ),
    gender: defineField('Gender', 'gender', 'sex, geschlecht, gioi tinh', LENIENT),
    notes: defineField('Notes', 'note', 'note, memo, comment, comments, remarks, notiz, notizen, ghi chu'),
    marketingOptIn: defineField(
      'Agrees to offers',
      'flag',
      'accepts marketing, marketing, marketing opt in, marketing consent, opt in, newsletter, email subscription status',
      LENIENT,
    ),
    debt: defineField(
      'Debt',
      'amount',
      'balance owed, balance due, amount owed, amount due, owes, outstanding *, no can thu *, cong no, du no',
    ),
  },
  services: {
    name: defineField(
      'Name',
      'text',
      'service name, service, treatment, treatment name, item name, ten dich vu, dich vu, ten hang',
      REQUIRED,
    ),
    category: defineField('Category', 'text', 'category name, group, kategorie, nhom *'),
    durationMin: defineField(
      'Duration',
      'duration',
      'duration *, minutes, length, time, dauer, thoi luong, thoi gian',
      REQUIRED,
    ),
    price: defineField('Price', 'amount', PRICE_ALIASES, REQUIRED),
    commissionPercent: defineField('Commission percent', 'percent', 'commission rate'),
    commissionAmount: defineField('Commission amount', 'amount', 'fixed commission'),
    cleanupMin: defineField('Clean-up time', 'duration', 'cleanup min, extra time'),
    isClinical: defineField('Clinical', 'flag', 'is clinical'),
    consentText: defineField('Consent text', 'note', 'consent'),
    active: ACTIVE_FIELD,
  },
  products: {
    name: defineField(
      'Name',
      'text',
      'product name, item name, product, item, artikel, ten hang, ten san pham',
      REQUIRED,
    ),
    sku: defineField('SKU', 'text', 'barcode, product code, item code, code, ma hang, ma vach'),
    kind: defineField('Kind', 'productKind', 'retail or consumable'),
    unit: defineField('Unit', 'text', 'unit of measure, einheit, dvt, don vi tinh'),
    price: defineField('Price', 'amount', PRICE_ALIASES),
    cost: defineField(
      'Cost',
      'amount',
      'unit cost, default unit cost, cost price, supply price, purchase price, gia von',
    ),
    lowStockAt: defineField(
      'Low stock at',
      'quantity',
      'low stock *, stock alert count *, reorder point, reorder level, min stock, ton nho nhat',
    ),
    stockValue: defineField('Stock value', 'amount', 'inventory value'),
    stock: defineField(
      'Stock',
      'quantity',
      'quantity, qty, current quantity *, in stock, on hand, stock on hand, stock level, bestand, ton kho',
    ),
    active: ACTIVE_FIELD,
  },
  cards: {
    phone: defineField('Customer phone', 'phone', PHONE_ALIASES),
    customerName: defineField('Customer name', 'text', CUSTOMER_NAME_ALIASES),
    name: defineField('Card', 'text', 'card name, package, package name, course, name, ten the, ten goi'),
    serviceName: defineField('Service', 'text', 'service name, treatment, dich vu'),
    sessionsLeft: defineField('Sessions left', 'count', 'sessions remaining, remaining sessions, so buoi con lai'),
    sessions: defineField('Sessions bought', 'count', 'total sessions, sessions, tong so buoi'),
    balance: defineField('Balance', 'amount', 'balance left, remaining balance, credit left, so du'),
    creditValue: defineField('Starting balance', 'amount', 'credit value, original value, menh gia'),
    pricePaid: defineField('Price paid', 'amount', 'price, paid, gia ban'),
    expiresAt: defineField(
      'Expires',
      'expiry',
      'expires at, expires on, expiry, expiry date, expiration date, valid until, valid through, ngay het han, han su dung',
    ),
    code: defineField('Gift code', 'text', 'gift card number, voucher code'),
  },
};
