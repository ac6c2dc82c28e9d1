import { Fragment } from 'react';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import ReceiptRow from './ReceiptRow';

export default function ReceiptSections({ sections }) {
  return sections.map(({ title, rows }, sectionIndex) => (
    <Fragment key={sectionIndex}>
      {sectionIndex > 0 && <Divider />}
      <Stack gap={SPACE.sm}>
        {title ? (
          <AppText variant="overline" color="muted">
            {title}
          </AppText>
        ) : null}
        {rows.map((row, rowIndex) => (
          <ReceiptRow key={rowIndex} {...row} />
        ))}
      </Stack>
    </Fragment>
  ));
}
