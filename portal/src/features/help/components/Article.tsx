import { Anchor, List, Stack, Text, Title } from '@mantine/core';
import type { HelpArticle } from '@veilogg/domain/help';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';

function TextList({ items, type }: { items: string[]; type: 'ordered' | 'unordered' }): ReactElement {
  return (
    <List type={type} spacing={4}>
      {items.map((item) => (
        <List.Item key={item}>{item}</List.Item>
      ))}
    </List>
  );
}

export function Article({ article }: { article: HelpArticle }): ReactElement {
  return (
    <Card p="xl">
      <Stack component="article" gap="xs">
        <Title order={2} fz={24}>
          {article.title}
        </Title>
        <Text c="dimmed">{article.summary}</Text>
        {article.sections.map(({ heading, paragraphs, bullets, steps }) => (
          <Stack key={heading} gap="xs" my="xs">
            <Title order={3} fz="lg">
              {heading}
            </Title>
            {paragraphs?.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
            {bullets && <TextList items={bullets} type="unordered" />}
            {steps && <TextList items={steps} type="ordered" />}
          </Stack>
        ))}
        {article.links?.map(({ label, url }) => (
          <Anchor key={url} href={url} target="_blank" rel="noreferrer" w="fit-content">
            {label}
          </Anchor>
        ))}
      </Stack>
    </Card>
  );
}
