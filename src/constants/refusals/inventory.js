import { formatQuantity } from '@bluebell/functions/domain/quantity';

export default {
  adjustment_exceeds_stock: ({ stock, unit }) =>
    `That is more than the ${formatQuantity(stock, unit)} in stock. Enter a smaller quantity.`,
  stock_value_too_large: ({ productName }) =>
    `That much ${productName} would be worth too large an amount. Check the quantity and the cost.`,
};
