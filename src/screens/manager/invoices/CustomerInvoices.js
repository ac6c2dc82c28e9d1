export default function CustomerInvoices() {
  return null;
}
