import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ApiError } from '@/api';
import { TextButton } from '../controls/TextButton';
import { Inline } from '../layout/Stack';
import { Banner } from './Banner';

interface LinkedRefusal {
  message: string;
  links: { label: string; link: Href }[];
}

/**
 * For a sheet whose refusal may name the records that stand in the way: what to show, and the
 * form's `onRefused`. `onLeave` closes the sheet before one of them opens.
 */
export function useLinkedRefusal(onLeave: () => void): [ReactNode, (refusal: ApiError) => boolean] {
  const [refusal, setRefusal] = useState<LinkedRefusal>();
  const onRefused = ({ message, reply }: ApiError): boolean => {
    const links = reply?.links as LinkedRefusal['links'] | undefined;
    setRefusal(links && { message, links });
    return links !== undefined;
  };
  const open = (link: Href): void => {
    onLeave();
    router.push(link);
  };
  const shown = refusal && (
    <>
      <Banner tone="bad" title={refusal.message} />
      <Inline>
        {refusal.links.map(({ label, link }) => (
          <TextButton key={label} icon="open-outline" label={label} onPress={() => open(link)} />
        ))}
      </Inline>
    </>
  );
  return [shown, onRefused];
}
