import type {ReactElement} from 'react';

/** Each segment of the spending screen scrolls the shared `header` with its own content. */
export interface SegmentProps {
  childUserId: string;
  header: ReactElement;
}
