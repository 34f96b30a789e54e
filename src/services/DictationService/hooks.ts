import { useEffect, useState } from 'react';
import { dictation } from '.';

/** Undefined until the speech service has answered. */
export function useSupportedLocales(): readonly string[] | undefined {
  const [tags, setTags] = useState<readonly string[]>();
  useEffect(() => {
    void dictation.supportedLocales().then(setTags);
  }, []);
  return tags;
}
