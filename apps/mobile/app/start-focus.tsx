import { focusLink } from '@hourwick/core/actions';

import { LinkAction } from '@/components/shell/LinkAction';

export default function StartFocus() {
  return <LinkAction action={focusLink} targetTab="/focus" />;
}
