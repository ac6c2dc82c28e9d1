import { markup } from '@bluebell/functions/domain/html';

/** `facts` is `[{ label, value }]`. One with a blank `value` is left out. */
export function renderFacts(facts) {
  const renderFact = ({ label, value }) => value && markup`<div><dt>${label}</dt> <dd>${value}</dd></div>`;
  return markup`<dl>${facts.map(renderFact)}</dl>`;
}
