import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import type { SavedReplyScope } from '@/api';

export const SCOPE_OPTIONS: { value: SavedReplyScope; label: string; icon: LucideIcon }[] = [
  { value: 'personal', label: 'Personal', icon: User },
  { value: 'team', label: 'Team', icon: Users },
];
