import type { Prompts } from '@/stores/prompts';

import { requiredContext } from './required-context';

export const [PromptsContext, usePrompts] = requiredContext<Prompts>('prompts');
