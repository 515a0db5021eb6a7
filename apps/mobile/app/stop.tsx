import { stopLink } from '@hourwick/core/actions';

import { LinkAction } from '@/components/shell/LinkAction';

export default function Stop() {
  return <LinkAction action={stopLink} targetTab="/" />;
}
