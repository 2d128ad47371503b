import type { HelpSection } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Row } from '../../../components/ui';

/** The text is selectable, so that an automation link can be copied. */
function ListItem({ marker, text }: { marker: string; text: string }): ReactElement {
  return (
    <Row align="flex-start" gap="sm">
      <AppText variant="strong" color="link">
        {marker}
      </AppText>
      <Column isFlexible>
        <AppText selectable>{text}</AppText>
      </Column>
    </Row>
  );
}

export function HelpSectionCard({ heading, paragraphs, bullets, steps }: HelpSection): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      {paragraphs?.map((text) => (
        <AppText key={text}>{text}</AppText>
      ))}
      {bullets?.map((text) => (
        <ListItem key={text} marker="•" text={text} />
      ))}
      {steps?.map((text, index) => (
        <ListItem key={text} marker={`${index + 1}.`} text={text} />
      ))}
    </Card>
  );
}
