import { startLink } from '@hourwick/core/actions';

import { LinkAction } from '@/components/shell/LinkAction';

export default function Start() {
  return <LinkAction action={startLink} targetTab="/" />;
}
