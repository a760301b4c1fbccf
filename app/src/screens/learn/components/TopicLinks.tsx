import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useServices } from '@/stores/useServices';

const MAX_PAGE_COUNT = 3;

/** The server's pages for `codes`. Renders nothing while loading or if the request fails. */
export function TopicLinks({ codes }: { codes: readonly string[] }): ReactElement | null {
  const navigation = useNavigation();
  const { learn } = useServices();
  const { data: pages, isSuccess } = useQuery({
    queryKey: ['topics', codes],
    queryFn: () => learn.listTopicPages(codes),
    retry: false,
  });

  if (!isSuccess || pages.length === 0) return null;
  return (
    <>
      <SectionHeading>More on this topic</SectionHeading>
      <ListGroup>
        {pages.slice(0, MAX_PAGE_COUNT).map((page) => (
          <ListRow
            key={page.id}
            icon={Globe}
            tone="blue"
            title={page.title}
            description={page.summary}
            onPress={() => navigation.navigate('TopicPage', { page })}
          />
        ))}
      </ListGroup>
    </>
  );
}
