import { markup } from '@bluebell/functions/domain/html';
import { LIGHT_PALETTE as colors } from '../../constants/palette';
import { formatAxisDay, formatCompactAmount } from '../chartText';

const WIDTH = 515;
const PLOT_HEIGHT = 100;
const LABEL_HEIGHT = 14;
const MAX_BAR_WIDTH = 40;

/** The revenue chart as SVG markup. The app's chart library renders only React Native views. */
export function renderRevenueChart({ intervals, unit }, currency) {
  const amounts = intervals.map((interval) => interval.revenue);
  const [minAmount, maxAmount] = [Math.min(0, ...amounts), Math.max(1, ...amounts)];
  const getY = (amount) => LABEL_HEIGHT + (PLOT_HEIGHT * (maxAmount - amount)) / (maxAmount - minAmount);
  const slotWidth = WIDTH / intervals.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const height = PLOT_HEIGHT + 2 * LABEL_HEIGHT;

  function renderBar({ fromDay, revenue }, index) {
    const centerX = (index + 0.5) * slotWidth;
    const [top, bottom] = [getY(Math.max(0, revenue)), getY(Math.min(0, revenue))];
    const fill = revenue < 0 ? colors.danger : colors.brand;
    return markup`
      <rect x="${centerX - barWidth / 2}" y="${top}" width="${barWidth}" height="${bottom - top}" rx="2" fill="${fill}" />
      <text x="${centerX}" y="${top - 3}">${revenue !== 0 && formatCompactAmount(revenue, currency)}</text>
      <text x="${centerX}" y="${height - 3}">${formatAxisDay(fromDay, { unit, intervalCount: intervals.length })}</text>`;
  }

  return markup`
    <svg viewBox="0 0 ${WIDTH} ${height}" font-size="${Math.min(8, slotWidth / 3)}" text-anchor="middle" fill="${colors.secondary}">
      <line x2="${WIDTH}" y1="${getY(0)}" y2="${getY(0)}" stroke="${colors.skeleton}" />
      ${intervals.map(renderBar)}
    </svg>`;
}
