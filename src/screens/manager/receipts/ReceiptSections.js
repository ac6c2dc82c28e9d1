import { Fragment } from 'react';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';

function renderRow({ label, caption, code, value, isTotal }, index) {
  return (
    <Row key={index} align={isTotal ? 'center' : 'flex-start'}>
      <Stack gap={1} fill>
        <AppText variant={isTotal ? 'rowTitle' : 'body'}>{label}</AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
        {code ? (
          <AppText variant="rowTitle" color="accent" selectable>
            {code}
          </AppText>
        ) : null}
      </Stack>
      <AppText variant={isTotal ? 'title' : 'strong'} color={isTotal ? 'accent' : 'text'}>
        {value}
      </AppText>
    </Row>
  );
}

export default function ReceiptSections({ sections }) {
  return sections.map(({ title, rows }, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      <Stack gap={SPACE.sm}>
        {title ? (
          <AppText variant="overline" color="muted">
            {title}
          </AppText>
        ) : null}
        {rows.map(renderRow)}
      </Stack>
    </Fragment>
  ));
}
