import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { type ReactElement, type ReactNode, useId } from 'react';
import { Card } from './Card';
import { DataTable } from './DataTable';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  headingLevel?: 2 | 3;
  children?: ReactNode;
}

export function Section({ title, description, action, headingLevel = 3, children }: SectionProps): ReactElement {
  const headingId = useId();
  return (
    <Stack component="section" aria-labelledby={headingId} gap="sm">
      <Group justify="space-between" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Title id={headingId} order={headingLevel}>
            {title}
          </Title>
          {description && (
            <Text size="sm" c="dimmed" mt={2}>
              {description}
            </Text>
          )}
        </Box>
        {action}
      </Group>
      {children}
    </Stack>
  );
}

export function SectionCard(props: SectionProps): ReactElement {
  return (
    <Card p="lg">
      <Section headingLevel={2} {...props} />
    </Card>
  );
}

/** A section whose `children` are the parts of a table that spans the card. */
export function TableCard({ children, ...props }: SectionProps): ReactElement {
  return (
    <SectionCard {...props}>
      <Box mx={-20} mt={-8} mb={-20}>
        <DataTable aria-label={props.title}>{children}</DataTable>
      </Box>
    </SectionCard>
  );
}
